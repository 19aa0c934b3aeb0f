"""Turns the layers of one fish drawing into a randomly colored, lit and posed RGBA sprite."""

import cv2
import numpy as np

from imaging import (
    blur_image,
    choose_color,
    colorize,
    composite_over,
    create_noise,
    multiply_channels,
    transform_colors,
)

LAYER_NAMES = ("skin", "hatching", "markings", "scales", "fins", "pectoral", "eye", "details")
LAYER_SCALE = 0.44
MARGIN_PX = 24

# Channel gains for the casts that water and season give: none, olive, bronze, green and steel.
SKIN_CASTS = [(1, 1, 1), (1.03, 1.02, 0.78), (1.12, 0.98, 0.76), (0.96, 1.04, 0.88), (1, 1, 1.04)]


def load_layers(layers_directory, species_id):
    """Returns the premultiplied layers by name, all cropped to the same box around the fish."""
    layers = {}
    for name in LAYER_NAMES:
        bgra = cv2.imread(str(layers_directory / f"{species_id}.{name}.png"), cv2.IMREAD_UNCHANGED)
        layer = cv2.cvtColor(bgra, cv2.COLOR_BGRA2RGBA).astype(np.float32) / 255
        layer[..., :3] *= layer[..., 3:]
        if name == "hatching":
            # Blurring turns the engraved lines into the continuous tone that they stand for.
            layer = blur_image(layer, 3)
        layers[name] = cv2.resize(layer, None, None, LAYER_SCALE, LAYER_SCALE, cv2.INTER_AREA)
    is_covered = sum(layer[..., 3] for layer in layers.values()) > 0.1
    left, top, width, height = cv2.boundingRect(is_covered.astype(np.uint8))
    padding = ((MARGIN_PX, MARGIN_PX), (4, 4), (0, 0))
    return {
        name: np.pad(layer[top : top + height, left : left + width], padding)
        for name, layer in layers.items()
    }


def render_fish(rng, layers):
    body_mask = np.ascontiguousarray(layers["skin"][..., 3])
    body = _light_body(rng, _paint_body(rng, layers), body_mask, layers["scales"][..., 3])
    fish = composite_over(body, _fold_fins(rng, layers["fins"], body_mask))
    fish = composite_over(blur_image(layers["details"], 0.6) * rng.uniform(0.35, 0.9), fish)
    fish = composite_over(blur_image(layers["pectoral"], 0.7) * rng.uniform(0.1, 0.8), fish)
    eye = transform_colors(layers["eye"], rng.uniform(0.4, 1), [rng.uniform(0.35, 1)] * 3)
    # Real pupils are wider than the drawn ones.
    eye[..., :3] = cv2.erode(eye, np.ones((rng.integers(1, 4),) * 2, np.uint8))[..., :3]
    fish = composite_over(eye, fish)
    fish = transform_colors(fish, rng.uniform(0.55, 1.15), choose_color(rng, SKIN_CASTS, 0.03))
    return _bend_fish(rng, fish)


def _create_grid(shape):
    rows, columns = np.indices(shape[:2], dtype=np.float32)
    return columns, rows


def _paint_body(rng, layers):
    shape = layers["skin"].shape
    x, y = _create_grid(shape)
    alpha = np.ascontiguousarray(layers["skin"][..., 3])
    body = transform_colors(layers["skin"], rng.uniform(0.5, 1.2), [rng.uniform(0.8, 1.1)] * 3)
    # Individuals differ in how far the pale belly reaches up the flank.
    depth_fraction = np.cumsum(alpha, axis=0) / (alpha.sum(axis=0) + 1)
    paleness = np.clip((depth_fraction - rng.uniform(0.3, 0.8)) * 2.5, 0, 1) * rng.uniform(0, 0.7)
    body = composite_over(colorize(paleness * alpha, (0.95, 0.94, 0.88, 1)), body)
    tone = np.minimum(layers["hatching"][..., 3] * rng.uniform(0.3, 1.4), 0.9) * alpha
    body = composite_over(colorize(tone, (0.12, 0.12, 0.08, 1)), body)

    # No two fish have the same pattern, and many have only a faint one.
    displacement = rng.uniform(0.5, 2.2)
    markings = cv2.remap(
        layers["markings"],
        x + displacement * create_noise(rng, shape, 18) + 0.7 * create_noise(rng, shape, 3),
        y + displacement * create_noise(rng, shape, 18) + 0.7 * create_noise(rng, shape, 3),
        cv2.INTER_LINEAR,
    )
    strength = np.clip(rng.uniform(0.35, 1.15) + 0.2 * create_noise(rng, shape, 30), 0, 1.1)
    markings = multiply_channels(blur_image(markings, rng.uniform(0.3, 1.2)), strength * alpha)
    body = composite_over(markings, body)
    body = composite_over(blur_image(layers["scales"], 0.5) * rng.uniform(0.25, 1), body)
    mottling = 1 + sum(rng.uniform(0.02, 0.08) * create_noise(rng, shape, n) for n in (2, 7, 28))
    return body * cv2.merge([mottling] * 3 + [np.ones_like(mottling)])


def _light_body(rng, body, body_mask, scale_relief):
    """Shades the body as a rounded, wet surface."""
    edge_distance = cv2.distanceTransform((body_mask > 0.5).astype(np.uint8), cv2.DIST_L2, 5)
    radius = edge_distance.max()
    height = blur_image(np.sqrt(edge_distance * (2 * radius - edge_distance)), 2.5)
    height = height * rng.uniform(0.4, 0.8) + rng.uniform(0.3, 1.2) * create_noise(
        rng, body.shape, 22
    )
    height += rng.uniform(0.02, 0.18) * create_noise(rng, body.shape, 2.5) - 0.4 * scale_relief
    slope_y, slope_x = np.gradient(height)
    normal_z = 1 / np.sqrt(1 + slope_x**2 + slope_y**2)

    def compute_cosine(direction):
        light_x, light_y, light_z = (direction / np.linalg.norm(direction)).tolist()
        return np.maximum((light_z - slope_x * light_x - slope_y * light_y) * normal_z, 0)

    light = np.array([rng.normal(0, 0.3), rng.normal(-0.5, 0.4), 1])
    contrast = rng.uniform(0.2, 0.7)
    diffuse = 1.05 - contrast + contrast * compute_cosine(light)
    highlight_offset = compute_cosine(light * [0.5, 0.5, 1]) - 1
    sheen = rng.uniform(0, 0.22) * np.exp(highlight_offset * 14)
    glint = rng.uniform(0, 0.9) ** 2 * np.exp(np.maximum(highlight_offset * 220, -20))
    lit = body * cv2.merge([diffuse] * 3 + [np.ones_like(diffuse)])
    return lit + colorize((sheen + glint) * body_mask, (0.95, 0.98, 1, 0))


def _fold_fins(rng, fins, body_mask):
    """Out of water, fins lie back toward the body and the tail partly closes."""
    x, y = _create_grid(fins.shape)
    is_body = body_mask > 0.5
    body_columns = np.flatnonzero(is_body.any(axis=0))
    back_y = np.interp(x[0], body_columns, is_body.argmax(axis=0)[body_columns])
    belly_y = np.interp(x[0], body_columns, len(y) - is_body[::-1].argmax(axis=0)[body_columns])
    tail_weight = np.clip((x[0] - body_columns[-1]) / 20 + 1.5, 0, 1)
    tail_compression = rng.uniform(0, 1.1) ** 2

    def choose_compression():
        compression = rng.uniform(0, 2.2) ** 2
        return compression * (1 - tail_weight) + tail_compression * tail_weight

    offset = np.maximum(y - belly_y, 0) * choose_compression() * 0.5
    offset -= np.maximum(back_y - y, 0) * choose_compression()
    source_x = x - 0.4 * np.abs(offset) * (1 - tail_weight)
    folded = cv2.remap(fins, np.float32(source_x), np.float32(y + offset), cv2.INTER_LINEAR)
    folded = transform_colors(folded, rng.uniform(0.6, 1.2), [rng.uniform(0.55, 1.1)] * 3)
    blotches = 1 + 0.14 * create_noise(rng, fins.shape, 7, 3)
    folded *= cv2.merge([blotches] * 3 + [np.ones_like(blotches)])
    return blur_image(folded, rng.uniform(0.5, 1.1)) * rng.uniform(0.8, 1)


def _bend_fish(rng, fish):
    x, y = _create_grid(fish.shape)
    height, width = fish.shape[:2]
    along = x[0] / width * 2 - 1
    arch = rng.uniform(-30, 30) * (along**2 - 0.5)
    wave = rng.uniform(0, 6) * np.sin(along * 3.5 + rng.uniform(0, 7))
    girth = 1 + rng.uniform(-0.1, 0.16) * np.exp(-(((along + 0.1) / 0.45) ** 2))
    # Foreshortening: the end that is nearer to the camera is larger.
    tilt = rng.normal(0, 0.08)
    source_x = x + tilt * (along**2 - 1) * width / 2
    source_y = (y - height / 2 - arch - wave) / (girth * (1 - tilt * along)) + height / 2
    return cv2.remap(fish, np.float32(source_x), np.float32(source_y), cv2.INTER_LINEAR)
