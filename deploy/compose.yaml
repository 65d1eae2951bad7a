name: wayfellow

x-service: &service
  restart: unless-stopped
  # Unlike the default driver, this one rotates its files.
  logging:
    driver: local

services:
  caddy:
    <<: *service
    image: caddy:2
    environment:
      DOMAIN: ${DOMAIN:?}
      API_HOST: api
      API_PORT: 3000
    ports:
      - '80:80'
      - '443:443'
      - '443:443/udp'
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

  # It publishes no port: it believes X-Forwarded-For, so only Caddy may reach it.
  api:
    <<: *service
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    deploy:
      replicas: ${API_INSTANCES:-1}
    env_file: .env
    environment:
      # Without TLS, signing in to MySQL takes its public key. This network never leaves the host.
      DATABASE_URL: mysql://wayfellow:${MYSQL_PASSWORD:?}@db:3306/wayfellow?allowPublicKeyRetrieval=true
      REDIS_URL: redis://redis:6379
      PUBLIC_URL: https://${DOMAIN:?}
      PORT: 3000
      TRUSTED_PROXIES: 1
    depends_on:
      db:
        condition: service_healthy
      redis:
        condition: service_started

  db:
    <<: *service
    image: mysql:8.4
    environment:
      MYSQL_DATABASE: wayfellow
      MYSQL_USER: wayfellow
      MYSQL_PASSWORD: ${MYSQL_PASSWORD:?}
      MYSQL_RANDOM_ROOT_PASSWORD: 'yes'
    # For staff and backups, from this host only.
    ports:
      - '127.0.0.1:3306:3306'
    volumes:
      - database:/var/lib/mysql
    healthcheck:
      # Over TCP, which stays shut while the image sets the database up.
      test: [CMD, mysqladmin, ping, --host=127.0.0.1, --silent]
      interval: 5s
      start_period: 2m

  redis:
    <<: *service
    image: redis:7
    # It only passes socket events between instances, so there is nothing to save.
    command: [redis-server, --save, '']

volumes:
  certificates:
  database:
