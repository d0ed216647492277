core:
  port: "8088"
  # In the default asynchronous mode, a failed delivery is not in the response.
  sync: true
  # The API sends up to 320 requests at a time.
  worker_num: 320

android:
  enabled: true
  key_path: /secrets/fcm-service-account.json

ios:
  enabled: true
  production: true
  key_type: p8
  key_path: /secrets/apns-key.p8
  key_id: APNS_KEY_ID
  team_id: APPLE_TEAM_ID

log:
  hide_token: true
  hide_messages: true
