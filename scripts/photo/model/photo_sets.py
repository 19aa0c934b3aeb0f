"""Reads the real photos that the model is fitted on."""

import csv
from dataclasses import dataclass

import cv2
import numpy as np

from imaging import blur_image, multiply_channels, read_rgb

MAX_EDGE_PX = 512

# Sources whose fish lie on a blue tray, and so can be cut out by color.
BLUE_TRAY_SOURCES = ("izmir", "aalborg")


@dataclass
class Photo:
    image: np.ndarray
    # A directory name: Genus_species, other_fish or not_a_fish.
    label: str
    source: str


def read_open_photos(photos_directory):
    """Reads the rows of manifest.csv under open/. The photos under check/ are never opened."""
    with open(photos_directory / "manifest.csv", encoding="utf-8") as manifest:
        rows = [row for row in csv.DictReader(manifest) if row["file"].startswith("open/")]
    return [_read_photo(photos_directory / row["file"], row["source"]) for row in rows]


def read_extra_photos(directory, scientific_names):
    """Reads `directory`/Genus_species/*.jpg, or nothing if `directory` is None."""
    paths = sorted(directory.glob("*/*.jpg")) if directory else []
    if directory and not paths:
        raise ValueError(f"No files match {directory}/Genus_species/*.jpg.")
    # Calibration leaves out one source at a time, so these are dealt into several.
    photos = [_read_photo(path, f"extra-{index % 3}") for index, path in enumerate(paths)]
    for photo in photos:
        if find_species_index(photo, scientific_names) is None:
            raise ValueError(f"No species has the scientific name {photo.label} in {directory}.")
    return photos


def find_species_index(photo, scientific_names):
    name = photo.label.replace("_", " ")
    return next((i for i, names in enumerate(scientific_names.values()) if name in names), None)


def _read_photo(path, source):
    image = read_rgb(path)
    scale = min(1, MAX_EDGE_PX / max(image.shape))
    image = cv2.resize(image, None, None, scale, scale, cv2.INTER_AREA)
    return Photo(image, path.parent.name, source)


def cut_out_fish(photo):
    """Returns the fish of a blue-tray photo as an RGBA sprite."""
    image = np.float32(photo.image) / 255
    is_warm = np.uint8(blur_image(image[..., 0] + image[..., 1] - 2 * image[..., 2], 1.5) > 0.06)
    is_warm = cv2.morphologyEx(is_warm, cv2.MORPH_CLOSE, np.ones((7, 7), np.uint8))
    contours, _ = cv2.findContours(is_warm, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)
    mask = cv2.fillPoly(np.zeros_like(is_warm), [max(contours, key=cv2.contourArea)], 1)
    # The trays were lit by tungsten lamps: move the fish's mean color most of the way to gray.
    mean_color = image[mask > 0].mean(axis=0)
    image *= (mean_color.mean() / mean_color) ** 0.7
    alpha = blur_image(np.float32(mask), 0.7)
    left, top, width, height = cv2.boundingRect(mask)
    sprite = np.dstack([multiply_channels(image, alpha), alpha])
    sprite = sprite[top : top + height, left : left + width]
    return np.ascontiguousarray(np.rot90(sprite) if height > width else sprite)
