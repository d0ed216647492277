/** The API's subscription at the broker became active or inactive. */
export class BrokerStatusChangedEvent {
  constructor(readonly isSubscribed: boolean) {}
}

export class HubStatusChangedEvent {
  constructor(readonly unitId: string) {}
}
