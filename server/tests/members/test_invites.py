import re
from functools import partial

import pytest

from rudel.dogs.jobs import prune_invites
from rudel.dogs.models import Dog, Invite, Membership
from tests.support.client import UserClient
from tests.support.concurrency import run_concurrently
from tests.support.factories import UserFactory, add_caregiver, add_caregivers
from tests.support.invites import accept_invite, create_invite, list_invites, preview_invite


@pytest.fixture
def invite(owner_client, dog):
    return create_invite(owner_client, dog).json()


def test_invite_has_an_unambiguous_code_and_a_link_for_7_days(invite):
    assert re.fullmatch(r"[2-9A-HJKMNP-Z]{6}", invite["code"])
    assert invite["url"] == f"https://rudel.example/invite/{invite['code']}"
    assert invite["expires_at"] == "2027-02-08T05:00:00Z"


def test_accepting_makes_the_user_a_caregiver(non_member_client, dog, invite):
    response = accept_invite(non_member_client, invite["code"])

    assert (response.json()["role"], response.json()["dog_id"]) == ("caregiver", str(dog.id))
    assert non_member_client.get(f"/dogs/{dog.id}").status_code == 200


def test_code_in_lower_case_with_spaces_is_accepted(non_member_client, invite):
    typed_code = f" {invite['code'][:3]} {invite['code'][3:]} ".lower()

    assert accept_invite(non_member_client, typed_code).status_code == 200


def test_invite_is_single_use(non_member_client, invite):
    accept_invite(UserClient(UserFactory()), invite["code"])

    assert accept_invite(non_member_client, invite["code"]).json()["code"] == "invite_used"


def test_retry_after_a_lost_response_succeeds(non_member_client, invite):
    first_response = accept_invite(non_member_client, invite["code"])

    assert accept_invite(non_member_client, invite["code"]).json() == first_response.json()


def test_member_who_opens_the_link_does_not_use_it_up(owner_client, dog, invite):
    response = accept_invite(owner_client, invite["code"])

    assert response.json()["role"] == "owner"
    assert list_invites(owner_client, dog).json()["results"] == [invite]


def test_invite_expires_after_7_days(non_member_client, invite, set_clock):
    set_clock("2027-02-08T06:00+01:00")

    assert accept_invite(non_member_client, invite["code"]).json()["code"] == "invite_expired"


def test_revoked_invite_is_unknown(owner_client, non_member_client, dog, invite):
    owner_client.delete(f"/dogs/{dog.id}/invites/{invite['id']}")

    assert accept_invite(non_member_client, invite["code"]).json()["code"] == "invite_not_found"


def test_revoking_a_used_invite_says_so(owner_client, non_member_client, dog, invite):
    accept_invite(non_member_client, invite["code"])

    assert owner_client.delete(f"/dogs/{dog.id}/invites/{invite['id']}").json()["code"] == "invite_used"


def test_list_omits_used_invites(owner_client, non_member_client, dog, invite):
    accept_invite(non_member_client, invite["code"])

    assert list_invites(owner_client, dog).json() == {"next": None, "results": []}


def test_caregiver_cannot_list_create_or_revoke_invites(caregiver_client, dog, invite):
    responses = [
        list_invites(caregiver_client, dog),
        create_invite(caregiver_client, dog),
        caregiver_client.delete(f"/dogs/{dog.id}/invites/{invite['id']}"),
    ]

    assert [response.status_code for response in responses] == [403, 403, 403]


def test_sync_holds_no_invite_code(owner_client, invite):
    assert invite["code"] not in owner_client.post("/sync", {}).content.decode()


def test_removed_member_cannot_return_with_the_same_code(owner_client, non_member_client, dog, invite):
    member = accept_invite(non_member_client, invite["code"]).json()
    owner_client.delete(f"/dogs/{dog.id}/members/{member['id']}")

    assert accept_invite(non_member_client, invite["code"]).json()["code"] == "invite_used"


def test_former_member_returns_with_the_same_member_id(non_member_client, dog, invite):
    membership = add_caregiver(dog, non_member_client.user, is_former=True)

    member = accept_invite(non_member_client, invite["code"]).json()

    assert (member["id"], member["is_former"]) == (str(membership.id), False)


def test_sitter_invite_passes_on_its_end_date(owner_client, non_member_client, dog):
    code = create_invite(owner_client, dog, ends_on="2027-02-20").json()["code"]

    assert accept_invite(non_member_client, code).json()["ends_on"] == "2027-02-20"


def test_sitter_invite_expires_with_its_end_date(owner_client, dog):
    invite = create_invite(owner_client, dog, ends_on="2027-02-02").json()

    assert invite["expires_at"] == "2027-02-02T23:00:00Z"


def test_end_date_in_the_past_is_a_field_error(owner_client, dog):
    response = create_invite(owner_client, dog, ends_on="2027-01-31")

    assert response.json()["field_errors"] == {"ends_on": ["in_past"]}


def test_full_pack_gets_no_invite(owner_client, dog):
    add_caregivers(dog, 9)

    assert create_invite(owner_client, dog).json()["code"] == "member_limit_reached"


def test_dog_has_at_most_20_open_invites(owner_client, dog):
    statuses = [create_invite(owner_client, dog).status_code for _ in range(21)]

    assert statuses == [201] * 20 + [409]


def test_user_with_50_dogs_cannot_join(non_member_client, owner, invite):
    for dog in Dog.objects.bulk_create(Dog(owner=owner, name="Rex", sex="male") for _ in range(50)):
        add_caregiver(dog, non_member_client.user)

    assert accept_invite(non_member_client, invite["code"]).json()["code"] == "dog_limit_reached"


def test_user_is_blocked_after_10_failures_an_hour(non_member_client, invite):
    for _ in range(10):
        accept_invite(non_member_client, "000000")

    assert accept_invite(non_member_client, invite["code"]).status_code == 429


def test_client_address_is_blocked_after_60_failures_an_hour(non_member_client, invite):
    for client in [UserClient(user) for user in UserFactory.create_batch(6)]:
        for _ in range(10):
            accept_invite(client, "000000")

    assert accept_invite(non_member_client, invite["code"]).status_code == 429


def test_preview_names_the_dog_its_owner_and_the_end_date(owner, owner_client, non_member_client, dog):
    code = create_invite(owner_client, dog, ends_on="2027-02-20").json()["code"]

    assert preview_invite(non_member_client, code).json() == {
        "owner_id": str(owner.id),
        "owner_name": "Anna",
        "ends_on": "2027-02-20",
        "dogs": [{"id": str(dog.id), "name": "Bruno"}],
        "new_dogs": [{"id": str(dog.id), "name": "Bruno"}],
    }


def test_preview_does_not_use_up_the_invite(owner_client, non_member_client, dog, invite):
    preview_invite(non_member_client, invite["code"])

    assert list_invites(owner_client, dog).json()["results"] == [invite]


def test_preview_of_a_used_invite_names_no_dog(non_member_client, invite):
    accept_invite(UserClient(UserFactory()), invite["code"])

    assert preview_invite(non_member_client, invite["code"]).json()["code"] == "invite_used"


def test_preview_after_joining_has_no_new_dog(non_member_client, invite):
    accept_invite(non_member_client, invite["code"])

    assert preview_invite(non_member_client, invite["code"]).json()["new_dogs"] == []


def test_previews_and_accepts_share_the_failure_limit(non_member_client, invite):
    for _ in range(5):
        preview_invite(non_member_client, "000000")
        accept_invite(non_member_client, "000000")

    assert preview_invite(non_member_client, invite["code"]).status_code == 429


def test_pruning_removes_invites_30_days_after_they_expire(owner_client, dog, invite, set_clock):
    set_clock("2027-02-03T06:00+01:00")
    later_invite = create_invite(owner_client, dog).json()
    set_clock("2027-03-11T06:00+01:00")

    prune_invites()

    assert list(Invite.objects.values_list("code", flat=True)) == [later_invite["code"]]


def accept_concurrently(codes):
    requests = [partial(accept_invite, UserClient(UserFactory()), code) for code in codes]
    responses = run_concurrently(requests)
    return sorted(response.json().get("code", "joined") for response in responses)


@pytest.mark.django_db(transaction=True)
def test_one_of_four_concurrent_accepts_of_an_invite_succeeds(invite):
    assert accept_concurrently([invite["code"]] * 4) == ["invite_used"] * 3 + ["joined"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_accepts_cannot_exceed_10_members(owner_client, dog):
    add_caregivers(dog, 8)
    codes = [create_invite(owner_client, dog).json()["code"] for _ in range(4)]

    assert accept_concurrently(codes) == ["joined"] + ["member_limit_reached"] * 3
    assert Membership.objects.filter(dog=dog).count() == 10
