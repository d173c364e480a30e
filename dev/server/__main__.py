"""`python -m dev.server`: the development stack, or the `favilla` CLI with its settings."""

import argparse
import json
import os
import signal
import sys

from dev.server.environment import Ports, build_environment, get_environment_path
from dev.server.stack import run_stack
from favilla import cli

STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev.server")
    parser.add_argument(
        "--port",
        type=int,
        default=8090,
        help="port of the browser preview; the API and the stand-ins take the next three",
    )
    parser.add_argument(
        "--temporary",
        action="store_true",
        help="use a throw-away database, PDF directory and Redis, on the loopback interface only",
    )
    parser.add_argument("command", nargs="?", choices=["favilla"], help="run the CLI and exit")
    parser.add_argument("cli_arguments", nargs=argparse.REMAINDER)
    return parser.parse_args()


def exit_once(*_: object) -> None:
    # npm forwards the terminal's signal, and that second one must not interrupt the clean-up.
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    sys.exit(0)


def main() -> None:
    arguments = parse_arguments()
    ports = Ports(*range(arguments.port, arguments.port + 4))
    if arguments.command:
        if arguments.temporary:
            os.environ.update(json.loads(get_environment_path(ports).read_text()))
        else:
            os.environ.update(build_environment(ports))
        cli.app(arguments.cli_arguments, prog_name="favilla")
    else:
        for stop_signal in STOP_SIGNALS:
            signal.signal(stop_signal, exit_once)
        run_stack(ports, is_temporary=arguments.temporary)


main()
