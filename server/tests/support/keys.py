from cryptography.fernet import Fernet

JWT_SECRET_KEY = "a-signing-key-that-only-tests-use"
BACKUP_ENCRYPTION_KEY = Fernet.generate_key().decode()
