from hypothesis import given
from hypothesis import strategies as st

from rudel.clinics.geometry import compute_distance_km, convert_to_vector, get_band_index, list_band_indexes


@given(lat=st.floats(-90, 90), lat_offset=st.floats(-1, 1), lng_offset=st.floats(-1, 1))
def test_bands_include_every_position_within_the_radius(lat, lat_offset, lng_offset):
    center = convert_to_vector(lat, 10)
    position = convert_to_vector(lat + lat_offset, 10 + lng_offset)
    radius_km = compute_distance_km(center, position) + 0.001

    assert get_band_index(position.z) in list_band_indexes(center, radius_km)
