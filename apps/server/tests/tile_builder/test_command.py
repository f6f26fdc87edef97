import json

import pytest
from PIL import Image, ImageColor

from tile_builder.__main__ import main
from tile_builder.style import COLOR_SCHEMES

# A street and a park inside tile 15/16385/16382. Node 9 is outside the extract.
OSM_EXTRACT = """<osm version="0.6">
  <node id="1" lat="0.012" lon="0.012"/><node id="2" lat="0.012" lon="0.021"/>
  <node id="3" lat="0.015" lon="0.015"/><node id="4" lat="0.015" lon="0.018"/>
  <node id="5" lat="0.018" lon="0.018"/><node id="6" lat="0.018" lon="0.015"/>
  <way id="1"><nd ref="1"/><nd ref="2"/><nd ref="9"/>
    <tag k="highway" v="primary"/><tag k="name" v="Main Street"/></way>
  <way id="2"><nd ref="3"/><nd ref="4"/><nd ref="5"/><nd ref="6"/><nd ref="3"/>
    <tag k="leisure" v="park"/></way>
</osm>"""


@pytest.fixture
def build_pack(tmp_path, monkeypatch):
    source = tmp_path / "city.osm"
    source.write_text(OSM_EXTRACT)

    def run_command(bounds="0.011 0.011 0.0219 0.0219", city_id=7):
        options = f"--city-id {city_id} --bounds {bounds} --output-directory".split()
        monkeypatch.setattr("sys.argv", ["tiles", str(source), *options, str(tmp_path)])
        main()

    return run_command


@pytest.mark.parametrize("scheme", COLOR_SCHEMES)
def test_park_is_drawn_at_its_position(build_pack, tmp_path, scheme):
    build_pack()

    tile = Image.open(tmp_path / f"7/{scheme}/15/16385/16382.png").convert("RGB")
    assert tile.getpixel((256, 256)) == ImageColor.getrgb(COLOR_SCHEMES[scheme]["park"])


def test_manifest_lists_each_city_once(build_pack, tmp_path):
    for city_id in (7, 8, 7):
        build_pack(city_id=city_id)

    packs = json.loads((tmp_path / "packs.json").read_text())
    assert sorted(pack["cityId"] for pack in packs) == [7, 8]


@pytest.mark.parametrize(
    ("bounds", "cause"),
    [("1 1 0 0", "must span"), ("0 0 5 5", "must span"), ("3 3 3.1 3.1", "no road")],
)
def test_unusable_bounds_are_refused(build_pack, capsys, bounds, cause):
    with pytest.raises(SystemExit):
        build_pack(bounds)

    assert cause in capsys.readouterr().err
