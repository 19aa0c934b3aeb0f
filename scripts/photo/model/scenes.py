"""Composes a fish sprite, a background, an angler and camera faults into a training image."""

import cv2
import numpy as np

from backgrounds import create_background, crop_random_photo
from cropping import CROP_SIZE, GRAY, LOCATOR_SIZE, compute_crop_transform
from imaging import (
    blur_image,
    choose_color,
    colorize,
    composite_over,
    convert_to_bytes,
    create_noise,
    multiply_channels,
    transform_colors,
)

SKIN_COLORS = [(0.92, 0.7, 0.6), (0.85, 0.6, 0.5), (0.78, 0.55, 0.42), (0.5, 0.34, 0.25)]
CLOTHING_COLORS = [
    (0.25, 0.3, 0.2),
    (0.12, 0.12, 0.14),
    (0.2, 0.3, 0.5),
    (0.55, 0.55, 0.55),
    (0.6, 0.15, 0.13),
    (0.55, 0.48, 0.35),
    (0.9, 0.9, 0.9),
]


def compose_crop(rng, sprite, photos):
    """Returns a classifier input and its fish mask: the fish about level, filling the width."""
    width, height = CROP_SIZE
    # A fish that is turned toward the camera looks shorter, and one that is rolled looks slimmer.
    sprite = cv2.resize(sprite, None, None, 1, rng.uniform(0.88, 1.25))
    level = np.vstack([compute_crop_transform(sprite[..., 3] > 0.5), [0, 0, 1]])
    # The locator's crop is inexact.
    error = cv2.getRotationMatrix2D(
        (width / 2, height / 2), rng.normal(0, 6), rng.uniform(0.72, 1.12)
    )
    error[:, 2] += rng.normal(0, (12, 7))
    image, mask = _compose_scene(rng, sprite, error @ level, (height, width), photos)
    flip = (
        slice(None, None, -1 if rng.random() < 0.2 else 1),
        slice(None, None, rng.choice([1, -1])),
    )
    return image[flip], mask[flip]


def compose_photo(rng, sprite, photos):
    """Returns a locator input and its fish mask: the fish at any size, position and angle."""
    height, width = sprite.shape[:2]
    angle = rng.normal(0, 18) if rng.random() < 0.7 else rng.uniform(-180, 180)
    scale = rng.uniform(0.35, 1.3) * LOCATOR_SIZE / width
    transform = cv2.getRotationMatrix2D((width / 2, height / 2), angle, scale)
    transform[:, 2] -= (width / 2, height / 2)
    transform[1] *= rng.uniform(0.85, 1.3)
    transform[:, 2] += rng.normal((0.5, 0.55), 0.1) * LOCATOR_SIZE
    image, mask = _compose_scene(rng, sprite, transform, (LOCATOR_SIZE, LOCATOR_SIZE), photos)
    step = rng.choice([1, -1])
    return image[:, ::step], mask[:, ::step]


def create_decoy(rng, photos):
    """A pasted shape that is no fish, so that the locator cannot rely on pasting artifacts."""
    mask = np.zeros((160, 320), np.float32)
    cv2.ellipse(mask, (160, 80), (rng.integers(70, 150), rng.integers(20, 75)), 0, 0, 360, 1, -1)
    mask = blur_image(mask, 0.8)
    return np.dstack([multiply_channels(crop_random_photo(rng, mask.shape, photos), mask), mask])


def _compose_scene(rng, sprite, transform, shape, photos):
    scale = np.sqrt(abs(np.linalg.det(transform[:, :2])))
    fish = cv2.warpAffine(blur_image(sprite, 0.35 / scale), transform, shape[::-1])
    fish_mask = np.ascontiguousarray(fish[..., 3])
    image = create_background(rng, shape, photos)
    is_held = rng.random() < 0.55 and fish_mask.max() > 0.5
    if is_held and rng.random() < 0.7:
        image = _add_angler(rng, image, fish_mask, photos)
    image = blur_image(image, rng.uniform(0.2, 1.2))

    hands = [_draw_hand(rng, fish_mask) for _ in range(rng.integers(1, 3) if is_held else 0)]
    skin_color = choose_color(rng, SKIN_COLORS, 0.03)
    for palm, _ in hands:
        image = composite_over(_shade_shape(rng, palm, skin_color), image)
    shadow = np.roll(cv2.blur(fish_mask, (9, 9)), rng.integers(0, 8, 2), (0, 1))
    image = composite_over(fish, multiply_channels(image, 1 - rng.uniform(0, 0.7) * shadow))
    for _, fingers in hands:
        image = composite_over(_shade_shape(rng, fingers, skin_color), image)
        fish_mask[fingers > 0] = 0
    image = _apply_camera(rng, image)
    if rng.random() < 0.4:
        _add_padding(rng, image, fish_mask)
    return image, fish_mask


def _add_padding(rng, image, fish_mask):
    """Grays out two opposite edges in place, as where a model input reaches past the photo."""
    axis = rng.integers(2)
    positions = np.linspace(0, 1, fish_mask.shape[axis])
    is_padding = (positions < rng.uniform(0, 0.17)) | (positions > rng.uniform(0.83, 1))
    image.swapaxes(0, axis)[is_padding] = GRAY
    fish_mask.swapaxes(0, axis)[is_padding] = 0


def _shade_shape(rng, shape_mask, color):
    """Returns the uint8 `shape_mask` as a rounded RGBA solid of one color."""
    alpha = blur_image(np.float32(shape_mask), 0.7)
    roundness = 0.3 + 0.7 * cv2.blur(alpha, (7, 7)) + 0.08 * create_noise(rng, alpha.shape, 12)
    return np.dstack([colorize(roundness * alpha, color), alpha])


def _add_angler(rng, image, fish_mask, photos):
    left, top, width, height = cv2.boundingRect((fish_mask > 0.5).astype(np.uint8))
    half_width = int(max(width, height) * rng.uniform(0.25, 0.55)) + 4
    center_x = int(left + width * rng.uniform(0.2, 0.8))
    shoulder_y = int(top + height / 2 - half_width * rng.uniform(0.6, 1.4))
    torso, head = np.zeros((2, *fish_mask.shape), np.uint8)
    torso_center = (center_x, shoulder_y + 2 * half_width)
    cv2.ellipse(torso, torso_center, (half_width, 2 * half_width), 0, 0, 360, 1, -1)
    head_axes = (int(half_width * 0.35), int(half_width * 0.47))
    cv2.ellipse(head, (center_x, shoulder_y - half_width // 4), head_axes, 0, 0, 360, 1, -1)
    clothing = _shade_shape(rng, torso, choose_color(rng, CLOTHING_COLORS, 0.1))
    clothing[..., :3] *= 0.6 + 0.8 * crop_random_photo(rng, fish_mask.shape, photos)
    face = _shade_shape(rng, head, choose_color(rng, SKIN_COLORS, 0.03))
    return composite_over(face, composite_over(clothing, image))


def _draw_hand(rng, fish_mask):
    """Returns masks of a palm with its forearm, behind the belly, and of fingers in front of it."""
    is_fish = fish_mask > 0.5
    x = rng.choice(np.flatnonzero(is_fish.any(axis=0)))
    belly = np.array([x, np.flatnonzero(is_fish[:, x])[-1]])
    finger_width = max(3, int(np.sqrt(is_fish.sum()) * rng.uniform(0.06, 0.15)))
    palm, fingers = np.zeros((2, *fish_mask.shape), np.uint8)
    elbow = belly + finger_width * np.array([rng.normal(0, 12), rng.normal(8, 8)])
    cv2.line(palm, belly, np.int32(elbow), 1, finger_width * 4)
    lean = rng.normal(0, 0.8)
    for index in range(rng.integers(1, 5)):
        knuckle = belly + finger_width * np.array([(index - 1.5) * 1.25, 1])
        tip = knuckle + finger_width * np.array([lean, -rng.uniform(1.5, 3.2)])
        cv2.line(fingers, np.int32(knuckle), np.int32(tip), 1, finger_width)
    return palm, fingers


def _apply_camera(rng, image):
    shape = image.shape
    image = multiply_channels(image, 1 + rng.uniform(0, 0.16) * create_noise(rng, shape, 90))
    white_balance = np.exp(rng.normal(0, 0.05) * np.array([1, 0, -1]) + rng.normal(0, 0.015, 3))
    image = transform_colors(image, rng.uniform(0.8, 1.25), white_balance * rng.uniform(0.88, 1.15))
    if rng.random() < 0.12:
        turbidity = rng.uniform(0.15, 0.55)
        water_color = choose_color(rng, [(0.35, 0.45, 0.3), (0.25, 0.42, 0.45), (0.5, 0.45, 0.3)])
        image = image * (1 - turbidity) + np.float32(water_color * turbidity)
    image = blur_image(image, rng.uniform(0.2, 1))
    image += rng.uniform(0, 1) * (image - blur_image(image, 1.5))
    image += cv2.merge([rng.uniform(0, 0.018) * create_noise(rng, shape, 1)] * 3)
    tone_curve = np.uint8(255 * np.linspace(0, 1, 256) ** rng.uniform(0.8, 1.4))
    pixels = cv2.LUT(convert_to_bytes(image), tone_curve)
    resolution = min(1, rng.uniform(0.45, 1.3))
    pixels = cv2.resize(pixels, None, None, resolution, resolution, cv2.INTER_AREA)
    _, jpeg = cv2.imencode(".jpg", pixels, [cv2.IMWRITE_JPEG_QUALITY, int(rng.integers(55, 96))])
    return cv2.resize(cv2.imdecode(jpeg, cv2.IMREAD_COLOR), (shape[1], shape[0]))
