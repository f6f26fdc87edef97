name: shelfhop

x-server: &server
  image: shelfhop-server
  build: ../apps/server
  restart: unless-stopped
  env_file: .env
  environment:
    PUBLIC_URL: https://${DOMAIN:?}
    DATABASE_URL: postgres://shelfhop:${POSTGRES_PASSWORD:?}@postgres:5432/shelfhop
    REDIS_URL: redis://redis:6379/0
    # The server publishes no port, so only the proxy can reach it.
    FORWARDED_ALLOW_IPS: '*'
  volumes:
    - media:/data/media
  depends_on:
    migrate:
      condition: service_completed_successfully
    redis:
      condition: service_started

services:
  migrate:
    <<: *server
    command: python manage.py migrate --no-input
    restart: 'no'
    depends_on:
      postgres:
        condition: service_healthy

  server:
    <<: *server
    healthcheck:
      test:
        - CMD
        - python
        - -c
        - import urllib.request; urllib.request.urlopen("http://127.0.0.1:8000/api/v1/health")
      interval: 30s

  worker:
    <<: *server
    command: celery --app config worker --concurrency 4

  beat:
    <<: *server
    command: celery --app config beat --schedule /tmp/beat-schedule

  postgres:
    image: postgres:15-bookworm
    restart: unless-stopped
    command: postgres -c shared_buffers=1GB
    shm_size: 256mb
    environment:
      POSTGRES_USER: shelfhop
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
      POSTGRES_INITDB_ARGS: --encoding=UTF8 --locale=C.UTF-8
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username shelfhop
      interval: 5s

  redis:
    image: redis:7-bookworm
    restart: unless-stopped

  proxy:
    image: caddy:2
    restart: unless-stopped
    ports: ['80:80', '443:443']
    environment:
      DOMAIN: ${DOMAIN:?}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - media:/srv/media:ro
      - certificates:/data
    depends_on: [server]

volumes:
  certificates:
  media:
  postgres:
