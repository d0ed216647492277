version: 4

mqtt:
  server: mqtt://localhost:1883
  base_topic: zigbee2mqtt
  user: zigbee2mqtt
  password: ZIGBEE2MQTT_PASSWORD

frontend:
  enabled: false

# Without availability, a dead detector looks normal.
availability:
  enabled: true

advanced:
  network_key: GENERATE
  pan_id: GENERATE
  ext_pan_id: GENERATE
  # With the cache on, a battery report or a restart repeats an old alarm.
  cache_state: false
  cache_state_send_on_startup: false
  last_seen: ISO_8601
  # Otherwise any MQTT publisher can install code on the hub.
  enable_external_js: false
  log_level: warning

device_options:
  qos: 1
  # An optimistic report repeats the request, and would confirm a command that failed.
  optimistic: false
