"""The crop that the classifier sees. domain/photo/locateFish.ts computes it in the app."""

import cv2
import numpy as np

LOCATOR_SIZE = 256
CROP_SIZE = (320, 160)

# The crop's extent along each axis of the fish, in standard deviations of the fish's area.
CROP_EXTENT = 4.8

MIN_CELL_SCORE = 0.35
MIN_CELL_COUNT = 4
GRAY = (128, 128, 128)


def compute_crop_transform(weights):
    """Returns the affine transform that levels and centers the area `weights` in the crop."""
    moments = cv2.moments(np.float32(weights))
    center = np.array([moments["m10"], moments["m01"]]) / moments["m00"]
    xx, xy, yy = (moments[name] / moments["m00"] for name in ("mu20", "mu11", "mu02"))
    minor_deviation, major_deviation = np.sqrt(np.linalg.eigvalsh([[xx, xy], [xy, yy]]))
    width, height = CROP_SIZE
    scale = min(width / major_deviation, height / minor_deviation) / CROP_EXTENT
    angle = np.degrees(np.arctan2(2 * xy, xx - yy) / 2)
    return _create_transform(center, angle, scale)


def resize_for_locator(image):
    """Centers `image` on a gray square."""
    return cv2.resize(_pad_to_square(image), (LOCATOR_SIZE,) * 2, interpolation=cv2.INTER_AREA)


def crop_fish(image, fish_map):
    """Crops `image` to the largest region of the locator's `fish_map`, or else to its middle."""
    square = _pad_to_square(image)
    _, regions = cv2.connectedComponents(np.uint8(fish_map >= MIN_CELL_SCORE), connectivity=8)
    cell_counts = np.bincount(regions.ravel(), minlength=2)[1:]
    if cell_counts.max() >= MIN_CELL_COUNT:
        weights = fish_map * (regions == cell_counts.argmax() + 1)
        weights = cv2.resize(weights, square.shape[:2], interpolation=cv2.INTER_NEAREST_EXACT)
        transform = compute_crop_transform(weights)
    else:
        edge = len(square)
        angle = 90 if image.shape[0] > image.shape[1] else 0
        transform = _create_transform(np.array([edge, edge]) / 2, angle, CROP_SIZE[0] / edge)
    return cv2.warpAffine(square, transform, CROP_SIZE, borderValue=GRAY)


def _create_transform(center, angle, scale):
    transform = cv2.getRotationMatrix2D(tuple(center), angle, scale)
    transform[:, 2] += np.array(CROP_SIZE) / 2 - center
    return transform


def _pad_to_square(image, value=GRAY):
    rows, columns = (max(image.shape) - size for size in image.shape[:2])
    padding = (rows // 2, rows - rows // 2, columns // 2, columns - columns // 2)
    return cv2.copyMakeBorder(image, *padding, cv2.BORDER_CONSTANT, value=value)
