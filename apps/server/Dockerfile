FROM python:3.11-slim-bookworm AS packages
RUN pip install --no-cache-dir poetry==2.5.4
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --no-interaction --compile

FROM python:3.11-slim-bookworm
ENV PATH=/app/.venv/bin:$PATH PYTHONUNBUFFERED=1 MEDIA_ROOT=/data/media
WORKDIR /app
COPY --from=packages /app/.venv .venv
COPY manage.py ./
COPY config config
COPY shelfhop shelfhop

# collectstatic needs the required settings to exist, and uses none of their values.
RUN SECRET_KEY=unused PUBLIC_URL=https://unused CONTACT_EMAIL=unused EMAIL_URL=dummymail:// \
    DATABASE_URL=postgres://unused/unused REDIS_URL=redis://unused \
    python manage.py collectstatic --no-input \
    && python -m compileall -q config shelfhop \
    && useradd --system --uid 1000 shelfhop \
    && install -d -o shelfhop /data/media

USER shelfhop
EXPOSE 8000
# Socket.IO has its own heartbeat, so uvicorn sends no pings.
CMD ["uvicorn", "config.asgi:application", "--host", "0.0.0.0", "--port", "8000", \
     "--no-access-log", "--ws-per-message-deflate", "false", "--ws-max-size", "32768", \
     "--ws-ping-interval", "0"]
