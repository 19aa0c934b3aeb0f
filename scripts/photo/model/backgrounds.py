"""Backgrounds of catch photos: grass, decks, water, nets, gravel, plain cloth and real photos."""

import cv2
import numpy as np

from imaging import blur_image, choose_color, colorize, create_noise, multiply_channels

GRASS_COLORS = [(0.3, 0.45, 0.16), (0.42, 0.52, 0.22), (0.55, 0.5, 0.3), (0.2, 0.32, 0.14)]
DECK_COLORS = [(0.55, 0.42, 0.28), (0.55, 0.53, 0.5), (0.75, 0.62, 0.45), (0.8, 0.8, 0.8)]
WATER_COLORS = [(0.3, 0.42, 0.52), (0.3, 0.36, 0.25), (0.42, 0.36, 0.24), (0.5, 0.56, 0.6)]
GROUND_COLORS = [(0.5, 0.47, 0.42), (0.35, 0.28, 0.2), (0.7, 0.63, 0.5), (0.88, 0.9, 0.95)]
PLAIN_COLORS = [(1.3, 1.3, 1.3), (0.8, 0.8, 0.78), (0.08, 0.08, 0.09), (0.2, 0.36, 0.34)]


def create_background(rng, shape, photos):
    """`photos` are uint8 RGB images without fish."""
    if rng.random() < 0.4:
        return crop_random_photo(rng, shape, photos)
    painters = [_paint_grass, _paint_deck, _paint_water, _paint_net, _paint_ground, _paint_plain]
    return painters[rng.integers(len(painters))](rng, shape)


def crop_random_photo(rng, shape, photos):
    photo = photos[rng.integers(len(photos))]
    scale = min(photo.shape[0] / shape[0], photo.shape[1] / shape[1]) * rng.uniform(0.6, 1)
    height, width = int(shape[0] * scale), int(shape[1] * scale)
    top, left = rng.integers(photo.shape[0] - height + 1), rng.integers(photo.shape[1] - width + 1)
    crop = photo[top : top + height, left : left + width][:, :: rng.choice([1, -1])]
    return cv2.resize(crop, (shape[1], shape[0])).astype(np.float32) / 255


def _paint_grass(rng, shape):
    color = choose_color(rng, GRASS_COLORS)
    blades = np.full(shape, 60, np.uint8)
    blade_length = rng.uniform(5, 22)
    for brightness in range(70, 230, 30):
        roots = rng.uniform(0, shape[::-1], (int(4000 / blade_length), 2))
        lines = np.stack([roots, roots + rng.normal(0, blade_length, roots.shape)], axis=1)
        cv2.polylines(blades, lines.astype(np.int32), False, brightness)
    intensity = blur_image(np.float32(blades) / 120, 0.6)
    return colorize(intensity * (1 + 0.2 * create_noise(rng, shape, 30)), color)


def _paint_deck(rng, shape):
    size = (max(shape), max(shape))
    grain = 1 + 0.08 * create_noise(rng, size, 2, 25) + 0.08 * create_noise(rng, size, 25, 5)
    grain[(np.arange(size[0]) + rng.integers(50)) % rng.integers(30, 90) < 3] *= 0.35
    grain = grain.T if rng.random() < 0.5 else grain
    return colorize(grain[: shape[0], : shape[1]], choose_color(rng, DECK_COLORS))


def _paint_water(rng, shape):
    ripples = rng.uniform(0.02, 0.18) * create_noise(rng, shape, rng.uniform(2, 8), 6)
    water = colorize(
        1 + ripples + 0.15 * create_noise(rng, shape, 60), choose_color(rng, WATER_COLORS)
    )
    if rng.random() < 0.5:
        horizon = rng.integers(10, shape[0] // 2)
        foliage = 0.7 + 0.15 * create_noise(rng, shape, 3) + 0.2 * create_noise(rng, shape, 14)
        water[:horizon] = colorize(foliage, choose_color(rng, GRASS_COLORS))[:horizon]
        is_sky = np.arange(shape[0])[:, None] + 25 * foliage < horizon * rng.uniform(0.3, 1)
        water[is_sky] = choose_color(rng, [(0.7, 0.82, 0.98), (0.92, 0.93, 0.95)], 0.02)
    return water


def _paint_net(rng, shape):
    ground = (_paint_grass, _paint_water, _paint_ground)[rng.integers(3)](rng, shape)
    y, x = np.indices(shape, dtype=np.float32)
    pitch = rng.uniform(5, 24)
    x += 7 * create_noise(rng, shape, 70)
    y += 7 * create_noise(rng, shape, 70)
    is_cord = np.minimum((x + y) % pitch, (x - y) % pitch) < rng.uniform(1.5, 3.5)
    ground[is_cord] = choose_color(rng, [(0.06, 0.06, 0.06), (0.1, 0.22, 0.14), (0.7, 0.7, 0.66)])
    return blur_image(ground, 0.6)


def _paint_ground(rng, shape):
    stones = np.abs(create_noise(rng, shape, rng.uniform(3, 30))) ** 0.4
    intensity = 1 + rng.uniform(0.1, 0.7) * (stones - 0.8) + 0.07 * create_noise(rng, shape, 1.5)
    ground = colorize(intensity, choose_color(rng, GROUND_COLORS))
    return multiply_channels(ground, 1 + 0.12 * create_noise(rng, shape, 20))


def _paint_plain(rng, shape):
    intensity = 1 + rng.uniform(0, 0.08) * create_noise(rng, shape, 80)
    return colorize(intensity, choose_color(rng, PLAIN_COLORS, 0.02))
