import math
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from beatline.core.schemas import Position
from beatline.geo.shapes import Polygon
from tests.support.builders import SITE_CENTER, offset_position

THREAD_COUNT = 6
POLYGON_COUNT = 100
VERTEX_COUNT = 1000


def build_vertex(index):
    angle = math.tau * index / VERTEX_COUNT
    return Position(**offset_position(north_m=900 * math.sin(angle), east_m=900 * math.cos(angle)))


def test_threads_can_share_a_new_polygon():
    vertices = [build_vertex(index) for index in range(VERTEX_COUNT)]
    polygons = [Polygon(vertices) for _ in range(POLYGON_COUNT)]
    center = Position(**SITE_CENTER)
    barrier = Barrier(THREAD_COUNT)

    def count_containing_polygons(_):
        polygon_count = 0
        for polygon in polygons:
            barrier.wait()
            polygon_count += polygon.contains_position(center)
        return polygon_count

    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        counts = list(executor.map(count_containing_polygons, range(THREAD_COUNT)))

    assert counts == [POLYGON_COUNT] * THREAD_COUNT
