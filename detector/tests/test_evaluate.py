from boule_detector.evaluate import compute_metrics

JACK = {"x": 0, "y": 0, "r": 20}
BOULE = {"x": 200, "y": 0, "r": 50, "distanceMm": 95}


def test_duplicate_detection_is_a_false_positive():
    metrics = compute_metrics([{"jack": JACK, "boules": [BOULE]}], [{"jack": JACK, "boules": [BOULE, BOULE]}])

    assert (metrics["boule_recall"], metrics["boule_precision"], metrics["correct_photo_rate"]) == (1, 0.5, 0)


def test_distance_error_is_absolute():
    measurement = {"jack": JACK, "boules": [BOULE | {"distanceMm": 92}]}

    assert compute_metrics([{"jack": JACK, "boules": [BOULE]}], [measurement])["median_error_mm"] == 3
