"""Builds assets/models/ from a pretrained MobileNetV2, real photos and rendered fish."""

import argparse
import hashlib
import json
import pickle
import subprocess
import zlib
from pathlib import Path

import numpy as np

from backbone import read_backbone
from cropping import crop_fish, resize_for_locator
from fine_tune import fine_tune
from fish_sprite import load_layers, render_fish
from fit_classifier import fit_classifier
from fit_locator import fit_locator
from networks import build_classifier
from photo_sets import read_extra_photos, read_open_photos
from scenes import compose_crop
from tflite_graph import load_model

PROJECT_ROOT = Path(__file__).resolve().parents[3]
RENDERS_PER_SPECIES = 160


def parse_arguments():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--base", type=Path, required=True, help="the MobileNetV2 .tflite file")
    parser.add_argument("--photos", type=Path, required=True, help="holds manifest.csv and open/")
    parser.add_argument("--extra-photos", type=Path, help="holds Genus_species/*.jpg")
    parser.add_argument("--cache", type=Path, default=PROJECT_ROOT / "out/photo-model")
    parser.add_argument("--output", type=Path, default=PROJECT_ROOT / "assets/models")
    return parser.parse_args()


def load_or_compute(cache_path, compute):
    if not cache_path.exists():
        print(f"Computing {cache_path}")
        cache_path.write_bytes(pickle.dumps(compute()))
    return pickle.loads(cache_path.read_bytes())


def render_layers(layers_directory):
    """Returns the scientific names by species id."""
    species_path = layers_directory / "species.json"
    if not species_path.exists():
        command = ["npx", "tsx", "scripts/photo/renderLayers.ts", layers_directory.resolve()]
        subprocess.run(command, cwd=PROJECT_ROOT, check=True)
    return json.loads(species_path.read_text(encoding="utf-8"))


def render_species(cache_directory, species_id, backgrounds):
    path = cache_directory / "renders" / f"{species_id}.npy"
    if not path.exists():
        rng = np.random.default_rng(zlib.crc32(species_id.encode()))
        layers = load_layers(cache_directory / "layers", species_id)
        sprites = (render_fish(rng, layers) for _ in range(RENDERS_PER_SPECIES))
        path.parent.mkdir(exist_ok=True)
        np.save(path, [compose_crop(rng, sprite, backgrounds)[0] for sprite in sprites])
    return np.load(path, mmap_mode="r")


def main():
    arguments = parse_arguments()
    cache = arguments.cache
    scientific_names = render_layers(cache / "layers")
    backbone = read_backbone(arguments.base)
    open_photos = read_open_photos(arguments.photos)
    extra_photos = read_extra_photos(arguments.extra_photos, scientific_names)
    fish_photos = [photo for photo in open_photos if photo.label != "not_a_fish"]
    non_fish = [photo.image for photo in open_photos if photo.label == "not_a_fish"]
    # The fourth quarter, non_fish[3::4], is left for scripts/verify/checks/photo.ts.
    backgrounds, calibration_images = non_fish[::2], non_fish[1::4]

    def compute_locator():
        layer_sets = [load_layers(cache / "layers", species_id) for species_id in scientific_names]
        return fit_locator(backbone, layer_sets, fish_photos, backgrounds, calibration_images)

    locator, cell_head = load_or_compute(cache / "locator.pickle", compute_locator)
    renders = [render_species(cache, species_id, backgrounds) for species_id in scientific_names]
    tuned_backbone = load_or_compute(
        cache / "tuned.pickle", lambda: fine_tune(np.random.default_rng(0), backbone, renders)
    )

    graph, feature_tensors = build_classifier([backbone, tuned_backbone], cell_head)
    extract_features = load_model(graph.serialize(feature_tensors))
    render_features = load_or_compute(
        cache / "features.pickle",
        lambda: [extract_features(image) for images in renders for image in images],
    )
    run_locator = load_model(locator)
    photo_features = []
    for photo in fish_photos + extra_photos:
        fish_map, presence = run_locator(resize_for_locator(photo.image))
        if presence >= 0.5:
            photo_features.append((photo, extract_features(crop_fish(photo.image, fish_map))))

    logit_head, embedding_head = fit_classifier(scientific_names, render_features, photo_features)
    logits = graph.add_linear(graph.add_concatenation(feature_tensors), *logit_head)
    classifier = graph.serialize([logits, graph.add_linear(logits, *embedding_head)])
    write_models(arguments.output, locator, classifier, list(scientific_names))


def write_models(output_directory, locator, classifier, species_ids):
    version = hashlib.sha256(locator + classifier).hexdigest()[:12]
    metadata = json.dumps({"version": version, "speciesIds": species_ids}, indent=2)
    output_directory.mkdir(parents=True, exist_ok=True)
    (output_directory / "locator.tflite").write_bytes(locator)
    (output_directory / "classifier.tflite").write_bytes(classifier)
    (output_directory / "classifier.json").write_text(metadata + "\n")


if __name__ == "__main__":
    main()
