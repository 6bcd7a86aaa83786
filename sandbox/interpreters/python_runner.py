"""Executes learner programs. The build imports this module into the memory snapshot."""

import builtins
import io
import os
import random
import sys
import tempfile
import traceback
import types
import warnings

SOURCE_FILENAME = "main.py"
HARNESS_FILENAME = "<harness>"
# Not descriptor 1, to which Pyodide dumps the sandbox's frames after a fatal error.
OUTPUT_FILE_DESCRIPTOR = 2


def refuse_input(prompt=""):
    raise EOFError("input() can't read anything here. Put the value in a variable instead.")


def open_unbuffered_stream(file_descriptor):
    raw_stream = io.FileIO(file_descriptor, "w", closefd=False)
    return io.TextIOWrapper(raw_stream, "utf-8", "backslashreplace", write_through=True)


def prepare_run():
    """Creates an empty `__main__` module and working directory."""
    sys.modules["__main__"] = types.ModuleType("__main__")
    os.chdir(tempfile.mkdtemp())
    # The snapshot holds the generator's state, which would repeat in every run.
    random.seed()
    # Unbuffered, so that the host has all output if the run times out.
    sys.stdout = open_unbuffered_stream(OUTPUT_FILE_DESCRIPTOR)
    sys.stderr = sys.stdout
    builtins.input = refuse_input
    # A warning would be graded as output.
    warnings.simplefilter("ignore")


def find_error_line(error):
    """Returns the line of the innermost frame in SOURCE_FILENAME, or None."""
    if isinstance(error, SyntaxError) and error.filename == SOURCE_FILENAME:
        return error.lineno
    lines = [
        line
        for frame, line in traceback.walk_tb(error.__traceback__)
        if frame.f_code.co_filename == SOURCE_FILENAME
    ]
    return lines[-1] if lines else None


def format_error(error):
    """Returns the last line of the traceback, which includes "Did you mean" suggestions."""
    if isinstance(error, SyntaxError):
        return f"{type(error).__name__}: {error.msg}"
    summary = traceback.TracebackException.from_exception(error, limit=0)
    # Pyodide adds notes about installing packages, which the sandbox cannot do.
    summary.__notes__ = None
    return "".join(summary.format_exception_only()).strip()


def execute(source, is_harness):
    """Executes `source` in `__main__`. Returns None, or the error's (message, line)."""
    filename = HARNESS_FILENAME if is_harness else SOURCE_FILENAME
    try:
        exec(compile(source, filename, "exec"), vars(sys.modules["__main__"]))
    except BaseException as error:
        if isinstance(error, SystemExit) and not error.code:
            return None
        return format_error(error), find_error_line(error)
    return None
