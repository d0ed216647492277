name: casita

x-defaults: &defaults
  restart: unless-stopped
  logging:
    driver: local
  ulimits:
    nofile: 65536

services:
  api:
    <<: *defaults
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    env_file: .env
    environment:
      MQTT_URL: mqtt://casita.api:${MQTT_PASSWORD:?}@mosquitto:1883
      PUSH_GATEWAY_URL: http://gorush:8088
      TRUST_PROXY: "1"
    volumes:
      - api-data:/data
      - api-backups:/backups

  mosquitto:
    <<: *defaults
    image: eclipse-mosquitto:2.0
    # Mosquitto writes its queues and retained messages to disk when it stops.
    stop_grace_period: 60s
    volumes:
      - ./broker:/mosquitto/config:ro
      - ./secrets/mosquitto:/mosquitto/secrets:ro
      - broker-data:/mosquitto/data

  # gorush has no authentication, so its port is never published.
  gorush:
    <<: *defaults
    image: appleboy/gorush:1.23.0
    volumes:
      - ./gorush.yml:/etc/gorush/config.yml:ro
      - ./secrets/gorush:/secrets:ro

  proxy:
    <<: *defaults
    image: nginx:stable
    depends_on: [api, mosquitto]
    ports: ["443:443", "8883:8883"]
    volumes:
      - ./nginx.conf:/etc/nginx/nginx.conf:ro
      - ./secrets/mosquitto:/etc/nginx/secrets:ro

volumes:
  api-data:
  api-backups:
  broker-data:
