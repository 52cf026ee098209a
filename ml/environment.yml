name: uferbuch-ml
channels:
  - conda-forge
dependencies:
  - python=3.12
  - numpy=2.5.4
  - pillow=12.3.0
  - pytorch-cpu=2.10.0
  - tensorflow-cpu=2.19.1
