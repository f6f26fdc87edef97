from dev.seed.users import SeedUsers


def seed_chat(users: SeedUsers) -> None:
    pass
