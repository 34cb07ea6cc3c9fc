from typing import Any

import MySQLdb
from django.core.management import BaseCommand, CommandError, CommandParser, call_command
from django.db import connection


class Command(BaseCommand):
    help = "Creates the database of DATABASE_URL if it is absent, and migrates it."
    # The checks query the database, which may not exist yet.
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Drop the database first.")

    def handle(self, *, reset: bool, **options: Any) -> None:
        parameters = connection.get_connection_params()
        quoted_name = connection.ops.quote_name(parameters.pop("database"))
        try:
            with MySQLdb.connect(**parameters) as server, server.cursor() as cursor:
                if reset:
                    cursor.execute(f"DROP DATABASE IF EXISTS {quoted_name}")
                cursor.execute(f"CREATE DATABASE IF NOT EXISTS {quoted_name} CHARACTER SET utf8mb4")
        except MySQLdb.OperationalError as error:
            raise CommandError(f"Cannot use the MySQL server of DATABASE_URL: {error.args[1]}") from None
        call_command("migrate", verbosity=0)
