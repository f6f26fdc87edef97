"""Forty users across Montevideo. Each signs in as `<first name>@example.com` with `PASSWORD`."""

from datetime import timedelta
from itertools import cycle

from django.contrib.auth.hashers import make_password
from django.utils import timezone

from shelfhop.accounts.models import User
from shelfhop.cities.geometry import Cell
from shelfhop.core.text import normalize_text

PASSWORD = "shelfhop-demo"  # noqa: S105
STAFF_EMAIL = "staff@example.com"
MONTEVIDEO_ID = 3441575
# Exceeds the age of every seeded exchange, rating and post.
ACCOUNT_AGE = timedelta(days=400)

# First name in lowercase without accents, such as "maya", to the user.
SeedUsers = dict[str, User]

NEIGHBOURHOOD_CELLS = {
    "Cordón": Cell(-3490, -5618),
    "Punta Carretas": Cell(-3492, -5616),
    "Pocitos": Cell(-3491, -5615),
    "La Comercial": Cell(-3488, -5617),
    "Parque Rodó": Cell(-3491, -5617),
    "Centro": Cell(-3491, -5619),
    "Buceo": Cell(-3490, -5613),
    "Palermo": Cell(-3491, -5618),
    "La Blanqueada": Cell(-3489, -5615),
    "Aguada": Cell(-3490, -5619),
    "Larrañaga": Cell(-3488, -5616),
    "Jacinto Vera": Cell(-3487, -5617),
    "Reducto": Cell(-3488, -5619),
    "Unión": Cell(-3488, -5614),
    "Malvín": Cell(-3489, -5609),
    "Carrasco": Cell(-3489, -5606),
}

DISPLAY_NAMES = """
Maya Okafor, Ana Ruiz, Tom Berg, Mei Lin, Luis Prado, Ravi Nair, Ida Holm, Sofía Pereira,
Mateo Silva, Valentina Sosa, Joaquín Olivera, Camila Techera, Bruno Cabrera, Lucía Méndez,
Facundo Acosta, Martina Viera, Nicolás Bentancur, Florencia Ramos, Santiago Núñez, Julieta Correa,
Emiliano Castro, Agustina Morales, Diego Ferreira, Paula Giménez, Gonzalo Rivero, Inés Cardozo,
Federico Suárez, Renata Machado, Andrés Píriz, Clara Fontaine, Hugo Lindqvist, Noor Haddad,
Kenji Mori, Olga Petrova, Samuel Adeyemi, Elena Rossi, Pablo Etcheverry, Greta Vogel,
Ramiro Da Silva, Zoe Walker
"""


def seed_users() -> SeedUsers:
    password_hash = make_password(PASSWORD)
    display_names = [name.strip() for name in DISPLAY_NAMES.split(",")]
    language_lists = cycle([["en", "es"], ["es", "en"], ["es"]])
    cells = cycle(NEIGHBOURHOOD_CELLS.values())

    users: SeedUsers = {}
    for display_name, languages, cell in zip(display_names, language_lists, cells, strict=False):
        first_name = normalize_text(display_name).split()[0]
        users[first_name] = User.objects.create(
            email=f"{first_name}@example.com",
            is_email_verified=True,
            password=password_hash,
            display_name=display_name,
            languages=languages,
            city_id=MONTEVIDEO_ID,
            cell_lat=cell.lat,
            cell_lng=cell.lng,
            is_location_manual=False,
        )
    # created_at is auto_now_add, so create() ignores a value for it.
    user_ids = [user.id for user in users.values()]
    User.objects.filter(id__in=user_ids).update(created_at=timezone.now() - ACCOUNT_AGE)
    User.objects.create_superuser(STAFF_EMAIL, PASSWORD)
    return users
