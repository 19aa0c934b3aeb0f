"""Fits the locator: where in a photo the fish is, and whether there is one."""

import cv2
import numpy as np
from sklearn.linear_model import LogisticRegression

from cropping import LOCATOR_SIZE, resize_for_locator
from fish_sprite import render_fish
from imaging import transform_colors
from networks import LinearHead, add_cell_features, build_locator, build_locator_base
from photo_sets import BLUE_TRAY_SOURCES, cut_out_fish
from scenes import compose_photo, create_decoy
from tflite_graph import Operator, load_model

CELL_SCENE_COUNT = 1200
CELLS_PER_CLASS = 10

# Softens the fish map, because real fish score lower than the composites that it is fitted on.
CELL_TEMPERATURE = 1.5

# The fraction of calibration photos without a fish that must give "No fish found".
REJECTION_RATE = 0.95

# Of the highest cell logit, and of the log probability of ImageNet's fish classes.
PRESENCE_WEIGHTS = np.array([[1, 0.5]])


def fit_locator(backbone, layer_sets, fish_photos, backgrounds, calibration_images):
    """Returns the locator and its cell head. It outputs the fish map and a presence score."""
    rng = np.random.default_rng(0)
    cutouts = [cut_out_fish(photo) for photo in fish_photos if photo.source in BLUE_TRAY_SOURCES]
    scenes = _generate_scenes(rng, CELL_SCENE_COUNT, layer_sets, cutouts, backgrounds)
    cell_head = _fit_cell_head(rng, backbone, scenes, backgrounds)
    return _calibrate_presence(backbone, cell_head, calibration_images), cell_head


def _generate_scenes(rng, count, layer_sets, cutouts, backgrounds):
    """Yields (image, fish mask) for rendered fish and for real fish cut out of photos."""
    for _ in range(count):
        if rng.random() < 0.75:
            sprite = render_fish(rng, layer_sets[rng.integers(len(layer_sets))])
        else:
            sprite = cutouts[rng.integers(len(cutouts))]
        # The locator must also find fish of colors that no drawing has.
        gains = np.exp(rng.normal(0, 0.1, 3)) * min(1, rng.uniform(0.3, 1.5))
        sprite = transform_colors(sprite, rng.uniform(0.2, 1.4), gains)
        yield compose_photo(rng, sprite, backgrounds)


def _fit_cell_head(rng, backbone, scenes, backgrounds):
    """Fits a logistic regression that tells cells on a fish from all other cells."""
    graph, feature_maps = build_locator_base(backbone)
    run_model = load_model(graph.serialize([add_cell_features(graph, feature_maps)]))
    empty_mask = np.zeros((LOCATOR_SIZE, LOCATOR_SIZE), np.float32)
    decoys = [
        compose_photo(rng, create_decoy(rng, backgrounds), backgrounds)[0] for _ in backgrounds
    ]
    negatives = [(resize_for_locator(image), empty_mask) for image in backgrounds + decoys]

    features, labels = [], []
    for image, mask in [*scenes, *negatives]:
        [cells] = run_model(image)
        is_fish = cv2.resize(mask, cells.shape[:2], interpolation=cv2.INTER_AREA) > 0.5
        # Cells beside the fish teach the head its outline.
        is_near = cv2.dilate(np.uint8(is_fish), np.ones((5, 5), np.uint8)) > 0
        regions = [is_fish, is_near & ~is_fish, ~is_near] if is_fish.any() else [~is_near] * 3
        for region in regions:
            indices = rng.permutation(np.flatnonzero(region))[:CELLS_PER_CLASS]
            features.append(cells.reshape(is_fish.size, -1)[indices])
            labels.append(is_fish.flat[indices])
    weights, bias = _fit_logistic_regression(np.concatenate(features), np.concatenate(labels), 1e-4)
    return LinearHead(weights / CELL_TEMPERATURE, bias / CELL_TEMPERATURE)


def _calibrate_presence(backbone, cell_head, non_fish_images):
    """Returns the serialized locator, whose presence score of 0.5 gives REJECTION_RATE."""
    graph, fish_map, presence_features = build_locator(backbone, cell_head)
    run_model = load_model(graph.serialize([presence_features]))
    features = np.array([run_model(resize_for_locator(image))[0] for image in non_fish_images])
    bias = -np.quantile(features @ PRESENCE_WEIGHTS.T, REJECTION_RATE, axis=0)
    presence_logit = graph.add_linear(presence_features, PRESENCE_WEIGHTS, bias)
    return graph.serialize([fish_map, graph.add_operator(Operator.LOGISTIC, [presence_logit])])


def _fit_logistic_regression(features, labels, inverse_regularization):
    mean = features.mean(axis=0)
    model = LogisticRegression(C=inverse_regularization, max_iter=200, tol=1e-3)
    model.fit(features - mean, labels)
    return LinearHead(model.coef_, model.intercept_ - model.coef_ @ mean)
