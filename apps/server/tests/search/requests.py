def get_search_page(client, **parameters):
    response = client.get("/search", parameters)
    assert response.status_code == 200, response.json()
    return response.json()


def get_titles(client, **parameters):
    return [result["book"]["title"] for result in get_search_page(client, **parameters)["results"]]


def get_all_results(client, **parameters):
    pages = [get_search_page(client, **parameters)]
    while cursor := pages[-1]["next_cursor"]:
        pages.append(get_search_page(client, **parameters, cursor=cursor))
    return [result for page in pages for result in page["results"]]
