from uuid import UUID

import click
from cryptography.fernet import InvalidToken
from sqlalchemy import select

from stillbrook.auth.models import Account
from stillbrook.backup.models import StoredEntry
from stillbrook.backup.schemas import PAGE_SIZE
from stillbrook.resources import Resources, create_resources
from stillbrook.settings import Settings, load_settings


@click.group("backup")
def backup_commands() -> None:
    """Maintain the journal backups."""


@backup_commands.command("rotate-keys")
def rotate_keys() -> None:
    """Re-encrypt every entry with the first key of BACKUP_ENCRYPTION_KEYS.

    It is safe to run while the API is serving, and to run again after an interruption.
    """
    resources = create_resources(load_settings(Settings))
    with resources.begin_transaction() as session:
        account_ids = session.scalars(select(Account.id)).all()
    entry_count = sum(reencrypt_account(resources, account_id) for account_id in account_ids)
    click.echo(f"Re-encrypted {entry_count} entries of {len(account_ids)} accounts.")


def reencrypt_account(resources: Resources, account_id: UUID) -> int:
    """Re-encrypt one page per transaction, and return the number of entries."""
    entry_count = 0
    after_revision = 0
    while True:
        with resources.begin_transaction() as session:
            # Writers lock the account first too, which rules out a deadlock on the entries.
            session.get(Account, account_id, with_for_update=True)
            rows = session.scalars(
                select(StoredEntry)
                .where(StoredEntry.account_id == account_id, StoredEntry.revision > after_revision)
                .order_by(StoredEntry.revision)
                .limit(PAGE_SIZE)
                .with_for_update()
            ).all()
            if not rows:
                return entry_count
            for row in rows:
                reencrypt_row(resources, row)
            entry_count += len(rows)
            after_revision = rows[-1].revision


def reencrypt_row(resources: Resources, row: StoredEntry) -> None:
    if row.ciphertext is None:
        return
    try:
        row.ciphertext = resources.cipher.rotate(row.ciphertext)
    except InvalidToken as error:
        raise click.ClickException(
            f"No key in BACKUP_ENCRYPTION_KEYS decrypts entry {row.id} of account "
            f"{row.account_id}. Add the old key after the new one and run this command again."
        ) from error
