name: uferbuch-ml-lint
channels:
  - conda-forge
dependencies:
  - python=3.12
  - mypy=1.20.0
  - numpy=2.5.4
  - pillow=12.3.0
  - ruff=0.16.9
