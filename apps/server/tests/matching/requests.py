def get_matches(client, **parameters):
    response = client.get("/matches", parameters)
    assert response.status_code == 200
    return response.json()["results"]


def get_matched_user_ids(client):
    return [match["user"]["id"] for match in get_matches(client)]
