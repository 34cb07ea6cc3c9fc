import hashlib
import json
import secrets

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import bytes_to_base64url, encode_cbor

USER_PRESENT = 0x01
USER_VERIFIED = 0x04
HAS_CREDENTIAL_DATA = 0x40


class SoftwareAuthenticator:
    """Holds one ES256 passkey and answers WebAuthn options as a phone does."""

    def __init__(self):
        self.credential_id = secrets.token_bytes(32)
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self.origin = "https://rudel.example"
        self.flags = USER_PRESENT | USER_VERIFIED

    def create_credential(self, options):
        point = self.private_key.public_key().public_numbers()
        cose_key = encode_cbor({1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)})
        credential_data = bytes(16) + len(self.credential_id).to_bytes(2) + self.credential_id + cose_key
        header = self.build_header(options["rp"]["id"], self.flags | HAS_CREDENTIAL_DATA)
        return self.build_credential(
            clientDataJSON=self.build_client_data("webauthn.create", options),
            attestationObject=encode_cbor(
                {"fmt": "none", "attStmt": {}, "authData": header + credential_data}
            ),
        )

    def get_credential(self, options):
        header = self.build_header(options["rpId"], self.flags)
        client_data = self.build_client_data("webauthn.get", options)
        signed_data = header + hashlib.sha256(client_data).digest()
        return self.build_credential(
            clientDataJSON=client_data,
            authenticatorData=header,
            signature=self.private_key.sign(signed_data, ec.ECDSA(hashes.SHA256())),
        )

    def build_header(self, relying_party_id, flags):
        # Synced passkeys always report a sign count of 0.
        return hashlib.sha256(relying_party_id.encode()).digest() + bytes([flags]) + bytes(4)

    def build_client_data(self, ceremony, options):
        return json.dumps(
            {"type": ceremony, "challenge": options["challenge"], "origin": self.origin}
        ).encode()

    def build_credential(self, **response):
        encoded_id = bytes_to_base64url(self.credential_id)
        encoded_response = {name: bytes_to_base64url(value) for name, value in response.items()}
        return {"id": encoded_id, "rawId": encoded_id, "type": "public-key", "response": encoded_response}
