"""The Muon optimizer for convolution kernels; torch.optim.Muon accepts only 2-D parameters."""

import math

import torch
from torch import Tensor

MOMENTUM = 0.9
WEIGHT_DECAY = 0.05
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.7750, 2.0315)
NEWTON_SCHULZ_STEP_COUNT = 4
ADAM_UPDATE_RMS = 0.2


def orthogonalize_matrix(matrix: Tensor) -> Tensor:
    """Move every singular value of `matrix` close to 1."""
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    matrix = matrix / (matrix.norm() + 1e-7)
    for _ in range(NEWTON_SCHULZ_STEP_COUNT):
        gram = matrix @ matrix.T
        matrix = torch.addmm(
            matrix, torch.addmm(gram, gram, gram, beta=cubic, alpha=quintic), matrix, beta=linear
        )
    return matrix


class ConvolutionMuon(torch.optim.Optimizer):
    def __init__(self, parameters: list[Tensor], learning_rate: float) -> None:
        super().__init__(parameters, {"lr": learning_rate})
        self.velocities = [torch.zeros_like(parameter) for parameter in parameters]

    def step(self) -> None:
        learning_rate = self.param_groups[0]["lr"]
        for parameter, velocity in zip(self.param_groups[0]["params"], self.velocities, strict=True):
            velocity.lerp_(parameter.grad, 1 - MOMENTUM)
            update = orthogonalize_matrix(parameter.grad.lerp(velocity, MOMENTUM).flatten(1))
            step_size = learning_rate * ADAM_UPDATE_RMS * math.sqrt(max(update.shape))
            parameter.data.mul_(1 - learning_rate * WEIGHT_DECAY).add_(
                update.view(parameter.shape), alpha=-step_size
            )
