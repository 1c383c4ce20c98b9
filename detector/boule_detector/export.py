"""Export the checkpoints as the TFLite files that the app bundles."""

import argparse
from pathlib import Path

import litert_torch
import torch
from torch import Tensor, nn
from torch.nn import functional

from boule_detector.networks import CROP_SIZE, Locator, Refiner
from boule_detector.outliner import Outliner

LOCATOR_INPUT_WIDTH, LOCATOR_INPUT_HEIGHT = 640, 480


class RgbaAdapter(nn.Module):
    """Takes NHWC RGBA bytes as Skia returns them, so that the app has no per-pixel loop."""

    def __init__(self, network: nn.Module) -> None:
        super().__init__()
        self.network = network
        # Zero weights for the alpha channel cost less than an operator that removes it.
        stem = next(module for module in network.modules() if isinstance(module, nn.Conv2d))
        stem.weight = nn.Parameter(functional.pad(stem.weight.detach(), (0, 0, 0, 0, 0, 1)))

    def forward(self, rgba: Tensor) -> Tensor:
        outputs = self.network(rgba.float().permute(0, 3, 1, 2))
        return outputs.permute(0, 2, 3, 1) if outputs.ndim == 4 else outputs


def export_network(
    network: nn.Module, checkpoint_path: Path, height: int, width: int, output_path: Path
) -> None:
    network.load_state_dict(torch.load(checkpoint_path))
    example_input = torch.zeros(1, height, width, 4, dtype=torch.uint8)
    litert_torch.convert(RgbaAdapter(network).eval(), (example_input,)).export(str(output_path))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint_directory", type=Path)
    parser.add_argument("output_directory", type=Path)
    arguments = parser.parse_args()
    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    for name, network, height, width in (
        ("locator", Locator(), LOCATOR_INPUT_HEIGHT, LOCATOR_INPUT_WIDTH),
        ("refiner", Refiner(), CROP_SIZE, CROP_SIZE),
        ("outliner", Outliner(), CROP_SIZE, CROP_SIZE),
    ):
        checkpoint_path = arguments.checkpoint_directory / f"{name}.pt"
        export_network(network, checkpoint_path, height, width, arguments.output_directory / f"{name}.tflite")


if __name__ == "__main__":
    main()
