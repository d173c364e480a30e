#!/usr/bin/env bash
# Fails when src/api/generated differs from what server/openapi.json generates.
set -euo pipefail

output_directory=src/api/.generated-check
trap 'rm -rf "$output_directory"' EXIT

openapi-ts --silent --no-log-file --output "$output_directory"
if ! diff --recursive src/api/generated "$output_directory"; then
	echo 'src/api/generated is stale. Run "npm run generate:api".' >&2
	exit 1
fi
