import {
  type Property,
  type PropertyRequest,
  toIsoString,
  type Unit,
  type UnitRequest,
} from '@casita/contracts';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { requireFound } from '../common/api-error';
import { DomainEvents } from '../common/domain-events';
import { Database } from '../database/database';
import { HubsService } from '../hub/hubs.service';
import { UnitChangedEvent } from './units.events';
import { properties, units } from './units.table';

@Injectable()
export class UnitsService {
  private readonly selectUnitStatement;

  constructor(
    private readonly database: Database,
    private readonly events: DomainEvents,
    private readonly hubs: HubsService,
  ) {
    this.selectUnitStatement = database.orm
      .select({
        id: units.id,
        propertyName: properties.name,
        label: units.label,
        timezone: units.timezone,
        propertyContact: {
          phone: properties.phone,
          email: properties.email,
          emergencyPhone: properties.emergencyPhone,
        },
      })
      .from(units)
      .innerJoin(properties, eq(properties.id, units.propertyId))
      .where(eq(units.id, sql.placeholder('unitId')))
      .prepare();
  }

  /** Throws 404 when the unit does not exist. */
  getUnit(unitId: string): Unit {
    const unit = requireFound(this.selectUnitStatement.get({ unitId }), 'unit', unitId);
    const hub = this.hubs.getHubStatus(unitId);
    return { ...unit, hubOnline: hub.isOnline, lastSeenAt: toIsoString(hub.lastSeenAt) };
  }

  saveProperty(id: string, request: PropertyRequest): Property {
    const { orm } = this.database;
    orm
      .insert(properties)
      .values({ id, ...request })
      .onConflictDoUpdate({ target: properties.id, set: request })
      .run();
    for (const unit of orm
      .select({ id: units.id })
      .from(units)
      .where(eq(units.propertyId, id))
      .all()) {
      this.events.emitAfterCommit(new UnitChangedEvent(unit.id));
    }
    return { id, ...request };
  }

  saveUnit(id: string, request: UnitRequest): Unit {
    const { orm } = this.database;
    const property = orm
      .select()
      .from(properties)
      .where(eq(properties.id, request.propertyId))
      .get();
    requireFound(property, 'propertyId', request.propertyId);
    orm
      .insert(units)
      .values({ id, ...request })
      .onConflictDoUpdate({ target: units.id, set: request })
      .run();
    this.events.emitAfterCommit(new UnitChangedEvent(id));
    return this.getUnit(id);
  }
}
