import io

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from tests.accounts.factories import MONTEVIDEO_ID

BROOKLYN_ID = 5110302


def put_profile(client, **overrides):
    profile = {
        "display_name": "Maya Okafor",
        "languages": ["en", "es"],
        "city_id": MONTEVIDEO_ID,
        "position": None,
    }
    return client.put("/me", profile | overrides)


def upload_photo(client):
    buffer = io.BytesIO()
    Image.new("RGB", (20, 20)).save(buffer, "PNG")
    file = SimpleUploadedFile("photo", buffer.getvalue())
    return client.put("/me/photo", {"file": file}, format="multipart")


def test_position_is_rounded_to_a_hundredth_of_a_degree(api_client):
    response = put_profile(api_client, position={"lat": -34.906123, "lng": -56.184987})

    assert response.json()["position"] == {"lat": -34.91, "lng": -56.18}


def test_city_chosen_by_hand_uses_its_centre(api_client):
    me = put_profile(api_client).json()

    assert (me["position"], me["is_location_manual"]) == ({"lat": -34.9, "lng": -56.19}, True)


def test_district_selects_its_city(api_client):
    assert put_profile(api_client, city_id=BROOKLYN_ID).json()["city"]["name"] == "New York City"


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"display_name": " M "}, "display_name"),
        ({"display_name": "M" * 41}, "display_name"),
        ({"display_name": "Ma\x00ya"}, "display_name"),
        ({"languages": []}, "languages"),
        ({"languages": ["english"]}, "languages"),
        ({"city_id": 1}, "city_id"),
        ({"position": {"lat": 91, "lng": 0}}, "position.lat"),
        ({"position": {"lat": "nan", "lng": 0}}, "position.lat"),
    ],
)
def test_invalid_profile_names_the_field(api_client, overrides, expected_field):
    assert list(put_profile(api_client, **overrides).json()["fields"]) == [expected_field]


def test_privacy_update_keeps_the_other_toggle(api_client):
    api_client.patch("/me/privacy", {"are_listings_paused": True})

    me = api_client.patch("/me/privacy", {"is_reading_hidden": True}).json()

    assert (me["are_listings_paused"], me["is_reading_hidden"]) == (True, True)


def test_new_photo_replaces_the_stored_files(api_client, media_root):
    upload_photo(api_client)

    photo_url = upload_photo(api_client).json()["photo_url"]

    file_names = [path.name for path in media_root.rglob("*.jpg")]
    assert len(file_names) == 2
    assert photo_url.rsplit("/", 1)[1] in file_names


def test_removing_the_photo_deletes_its_files(api_client, media_root):
    upload_photo(api_client)

    response = api_client.delete("/me/photo")

    assert response.json()["photo_url"] is None
    assert list(media_root.rglob("*.jpg")) == []


def test_position_far_from_the_city_is_refused(api_client):
    response = put_profile(api_client, position={"lat": 40.42, "lng": -3.7})

    assert list(response.json()["fields"]) == ["position"]
