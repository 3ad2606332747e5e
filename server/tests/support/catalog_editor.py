import json
from pathlib import Path

SAMPLE_DIRECTORY = Path(__file__).parents[1] / "sample_catalog"


class CatalogEditor:
    """Edits source files and runs the catalog commands, as the content editor would."""

    def __init__(self, source_directory, output_directory, run_command):
        self.source_directory = source_directory
        self.output_directory = output_directory
        self.run_command = run_command

    def read_file(self, file):
        return (self.source_directory / file).read_text(encoding="utf-8")

    def write_file(self, file, text, encoding="utf-8"):
        (self.source_directory / file).write_bytes(text.encode(encoding))

    def append_text(self, file, text):
        self.write_file(file, self.read_file(file) + text)

    def replace_text(self, file, old, new):
        assert old in self.read_file(file)
        self.write_file(file, self.read_file(file).replace(old, new, 1))

    def publish_catalog(self):
        result = self.run_command("catalog", "publish")
        assert result.exit_code == 0, result.output
        return json.loads((self.output_directory / "catalog.json").read_bytes())

    def list_problems(self):
        result = self.run_command("catalog", "check")
        assert result.exit_code == 1, result.output
        return [line.strip() for line in result.output.splitlines()[1:]]
