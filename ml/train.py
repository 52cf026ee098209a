"""Runs one training phase, limited by wall time. Start it with torchrun, one process per core."""

import argparse
import random
import time
from pathlib import Path

import torch
from torch import distributed, nn
from torch.distributed.optim import ZeroRedundancyOptimizer
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

import config
from dataset import read_labels, read_samples
from distillation import Distillation, Teacher
from muon import Muon
from network import Backbone, Classifier, initialise_trainable_layers
from sampler import Sampler

REFERENCE_BATCH_SIZE = 64


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--manifests", type=Path, nargs="+", required=True)
    parser.add_argument("--labels", type=Path, required=True)
    parser.add_argument("--backbone", type=Path, required=True, help="from extract_weights.py")
    parser.add_argument("--teacher", type=Path, required=True, help="from extract_weights.py")
    parser.add_argument("--checkpoint", type=Path, required=True, help="resumed if it exists")
    parser.add_argument("--minutes", type=float, required=True)
    parser.add_argument("--size", type=int, default=config.INPUT_SIZE, help="view size in pixels")
    parser.add_argument("--start-scale", type=float, default=1, help="learning rate factor")
    parser.add_argument("--end-scale", type=float, default=0, help="learning rate factor")
    parser.add_argument("--unlabelled-fraction", type=float, default=0.2)
    parser.add_argument("--classification-weight", type=float, default=0.3)
    return parser.parse_args()


def create_optimisers(model: Distillation) -> list[torch.optim.Optimizer]:
    backbone = [tensor for tensor in model.student.backbone.parameters() if tensor.requires_grad]
    kernels = [tensor for tensor in backbone if tensor.shape[2:] == (1, 1)]
    remaining = [tensor for tensor in backbone if tensor.shape[2:] != (1, 1)]
    linear = [*model.adapters.parameters(), *model.student.head.parameters()]
    return [
        ZeroRedundancyOptimizer(kernels, Muon, lr=config.MUON_RELATIVE_STEP),
        torch.optim.AdamW(remaining, config.ADAM_LEARNING_RATE, weight_decay=0, fused=True),
        torch.optim.AdamW(linear, config.ADAM_LINEAR_LEARNING_RATE, weight_decay=0.05, fused=True),
    ]


def get_progress(start_time: float, minutes: float) -> float:
    """Returns the elapsed fraction of `minutes` on rank 0, so all ranks stop at the same step."""
    progress = torch.tensor((time.monotonic() - start_time) / (minutes * 60))
    distributed.broadcast(progress, 0)
    return progress.item()


def save_checkpoint(path: Path, model: Distillation, average: AveragedModel, step: int) -> None:
    temporary_path = path.with_suffix(".tmp")
    state = {"model": model.state_dict(), "average": average.module.state_dict(), "step": step}
    torch.save(state, temporary_path)
    temporary_path.replace(path)


def run_phase(arguments: argparse.Namespace) -> None:
    start_time = time.monotonic()
    rank = distributed.get_rank()
    labels = read_labels(arguments.labels)
    samples = read_samples(arguments.manifests, labels)
    sampler = Sampler(samples, labels, arguments.size, arguments.unlabelled_fraction)

    random.seed(config.SEED)
    torch.manual_seed(config.SEED)
    reference_images, _ = sampler.draw_batch(REFERENCE_BATCH_SIZE)
    teacher = Teacher(Backbone(arguments.teacher), reference_images)
    model = Distillation(Classifier(arguments.backbone, len(labels)))
    first_step = 0
    if arguments.checkpoint.exists():
        checkpoint = torch.load(arguments.checkpoint)
        model.load_state_dict(checkpoint["model"])
        first_step = checkpoint["step"]
    else:
        initialise_trainable_layers(model.student.backbone, arguments.backbone, reference_images)
    random.seed(config.SEED + first_step + rank + 1)
    torch.manual_seed(config.SEED + first_step + rank + 1)

    parallel_model = nn.parallel.DistributedDataParallel(model, broadcast_buffers=False)
    average = AveragedModel(
        model.student, multi_avg_fn=get_ema_multi_avg_fn(config.AVERAGING_DECAY), use_buffers=True
    )
    optimisers = create_optimisers(model)
    mean_losses = torch.zeros(2)
    step = first_step
    while (progress := get_progress(start_time, arguments.minutes)) < 1:
        step += 1
        scale = arguments.start_scale + (arguments.end_scale - arguments.start_scale) * progress
        scale *= min(1, (step - first_step) / config.WARMUP_STEP_COUNT)
        images, targets = sampler.draw_batch(config.BATCH_SIZE_PER_PROCESS)
        losses = parallel_model(images, targets, teacher.compute_features(images))
        (losses[0] + arguments.classification_weight * losses[1]).backward()
        for optimiser in optimisers:
            optimiser.param_groups[0]["lr"] = optimiser.defaults["lr"] * scale
            optimiser.step()
        model.zero_grad()
        if rank == 0:
            average.update_parameters(model.student)
            mean_losses += torch.stack(losses).detach() / config.CHECKPOINT_INTERVAL_STEPS
            if (step - first_step) % config.CHECKPOINT_INTERVAL_STEPS == 0:
                print(f"step={step} progress={progress:.3f} losses={mean_losses}", flush=True)
                save_checkpoint(arguments.checkpoint, model, average, step)
                mean_losses.zero_()
    if rank == 0:
        save_checkpoint(arguments.checkpoint, model, average, step)


def main() -> None:
    arguments = parse_arguments()
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    distributed.init_process_group("gloo")
    run_phase(arguments)
    distributed.destroy_process_group()


if __name__ == "__main__":
    main()
