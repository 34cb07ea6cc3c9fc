from rest_framework import serializers

from rudel.common.fields import IdField, TextField, validate_log_date, validate_log_time
from rudel.common.serializers import Serializer
from rudel.dogs.serializers import RecordSerializer
from rudel.health.models import Document, Symptom, Vaccination, VetVisit, WeightEntry


class VaccinationSerializer(RecordSerializer[Vaccination]):
    document_id = IdField(required=False, allow_null=True)
    task_id = serializers.UUIDField(read_only=True, allow_null=True)

    class Meta:
        model = Vaccination
        fields = ["id", "dog_id", "name", "given_on", "due_on", "document_id", "task_id"]
        extra_kwargs = {"given_on": {"validators": [validate_log_date]}}


class VetVisitSerializer(RecordSerializer[VetVisit]):
    class Meta:
        model = VetVisit
        fields = ["id", "dog_id", "at", "clinic_name", "reason", "notes"]


class SymptomSerializer(RecordSerializer[Symptom]):
    user_id = serializers.UUIDField(read_only=True, allow_null=True)

    class Meta:
        model = Symptom
        fields = ["id", "dog_id", "user_id", "at", "kind", "severity", "note"]
        extra_kwargs = {"at": {"validators": [validate_log_time]}}


class WeightSerializer(RecordSerializer[WeightEntry]):
    class Meta:
        model = WeightEntry
        fields = ["id", "dog_id", "on", "kg", "created_at"]
        read_only_fields = ["created_at"]
        extra_kwargs = {"on": {"validators": [validate_log_date]}}


class DocumentSerializer(RecordSerializer[Document]):
    class Meta:
        model = Document
        read_only_fields = ["storage_path", "thumbnail_path", "mime", "size_bytes", "created_at"]
        fields = ["id", "dog_id", "title", *read_only_fields]


class UploadSerializer(Serializer):
    # read_upload rejects an empty file, with a code that the app can explain.
    file = serializers.FileField(allow_empty_file=True)


class DocumentUploadSerializer(UploadSerializer):
    id = IdField()
    title = TextField(max_length=120)
