#!/usr/bin/env bash
# Lints all Python code and type-checks its source, with the server's virtual environment.
set -euo pipefail
cd "$(dirname "$0")/.."
export PATH="$PWD/backend/.venv/bin:$PATH"

for project_directory in backend detector tools/map; do
  (cd "$project_directory" && ruff check && ruff format --check && mypy)
done

# These scripts import the server's package, so they take its configuration.
script_paths=(../dev/server ../tools/benchmarks)
cd backend
ruff check --config pyproject.toml "${script_paths[@]}"
ruff format --check --config pyproject.toml "${script_paths[@]}"
mypy "${script_paths[@]}"
