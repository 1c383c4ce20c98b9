"""Train one network on rendered shards, from scratch or from a checkpoint."""

import argparse
import time
from collections import defaultdict
from pathlib import Path
from random import Random

import cv2
import torch
from torch import nn

from boule_detector.locator_objective import compute_locator_loss
from boule_detector.muon import ConvolutionMuon
from boule_detector.networks import Locator, Refiner
from boule_detector.outliner import Outliner
from boule_detector.outliner_objective import compute_outliner_loss
from boule_detector.refiner_objective import compute_refiner_loss
from boule_detector.samples import SampleKind, read_samples

NETWORKS: dict[str, type[nn.Module]] = {"locator": Locator, "refiner": Refiner, "outliner": Outliner}
OBJECTIVES = {
    "locator": compute_locator_loss,
    "refiner": compute_refiner_loss,
    "outliner": compute_outliner_loss,
}
SAMPLE_KINDS: dict[str, SampleKind] = {"locator": "tiles", "refiner": "crops", "outliner": "outlines"}
WARMUP_STEP_COUNT = 100
SAVE_INTERVAL_STEPS = 500


def compute_rate_factor(step: int, step_count: int, decay_fraction: float) -> float:
    """Warm up, hold, then decay linearly to zero over the last `decay_fraction` of the steps."""
    return min(
        (step + 1) / WARMUP_STEP_COUNT, 1.0, (step_count - step) / max(1.0, decay_fraction * step_count)
    )


def create_optimizers(network: nn.Module, learning_rate: float) -> list[torch.optim.Optimizer]:
    """Muon for the hidden weight matrices, which converges in fewer steps, and AdamW for the rest."""
    matrices = [
        value for name, value in network.named_parameters() if value.ndim > 1 and not name.startswith("head")
    ]
    others = [
        value for name, value in network.named_parameters() if value.ndim == 1 or name.startswith("head")
    ]
    return [
        ConvolutionMuon(matrices, learning_rate),
        torch.optim.AdamW(others, lr=learning_rate, weight_decay=0.0, fused=True),
    ]


def save_checkpoint(network: nn.Module, path: Path) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    torch.save(network.state_dict(), path.with_suffix(".partial"))
    path.with_suffix(".partial").rename(path)


def train_network(arguments: argparse.Namespace) -> None:
    torch.manual_seed(arguments.seed)
    rng = Random(arguments.seed)
    samples = read_samples(arguments.data_directory, SAMPLE_KINDS[arguments.network])
    network = NETWORKS[arguments.network]().to(memory_format=torch.channels_last)
    if arguments.resume is not None:
        network.load_state_dict(torch.load(arguments.resume))
    optimizers = create_optimizers(network, arguments.learning_rate)
    mean_losses: dict[str, float] = defaultdict(float)
    start_time = time.monotonic()
    for step in range(arguments.step_count):
        losses = OBJECTIVES[arguments.network](network, rng, samples)
        network.zero_grad()
        torch.stack(list(losses.values())).sum().backward()
        rate = arguments.learning_rate * compute_rate_factor(
            step, arguments.step_count, arguments.decay_fraction
        )
        for optimizer in optimizers:
            optimizer.param_groups[0]["lr"] = rate
            optimizer.step()
        for name, loss in losses.items():
            mean_losses[name] += loss.item() / SAVE_INTERVAL_STEPS
        if (step + 1) % SAVE_INTERVAL_STEPS == 0:
            summary = " ".join(f"{name}={loss:.4f}" for name, loss in mean_losses.items())
            print(f"step={step + 1} elapsed_s={time.monotonic() - start_time:.0f} {summary}", flush=True)
            mean_losses.clear()
            save_checkpoint(network, arguments.output_path)
    save_checkpoint(network, arguments.output_path)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("network", choices=NETWORKS)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("output_path", type=Path)
    parser.add_argument("--resume", type=Path, help="checkpoint that holds the initial weights")
    parser.add_argument("--step-count", type=int, default=50_000)
    parser.add_argument("--learning-rate", type=float, default=2e-3)
    parser.add_argument("--decay-fraction", type=float, default=0.7)
    parser.add_argument("--seed", type=int, default=0)
    # These networks are too small to scale across cores: train both at once instead.
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    cv2.setNumThreads(1)
    train_network(parser.parse_args())


if __name__ == "__main__":
    main()
