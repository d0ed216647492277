import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { Database } from '../database/database';
import type { DeviceReading, EndpointAddress } from '../hub/hub.types';
import { unassignedReadings } from './devices.table';

@Injectable()
export class UnassignedReadingsService {
  private readonly statements;

  constructor({ orm }: Database) {
    const unitId = sql.placeholder('unitId');
    const discoveryId = sql.placeholder('discoveryId');
    this.statements = {
      insertReading: orm
        .insert(unassignedReadings)
        .values({
          unitId,
          discoveryId,
          reading: sql.placeholder('reading'),
          reportedAt: sql.placeholder('reportedAt'),
        })
        .prepare(),
      deleteReading: orm
        .delete(unassignedReadings)
        .where(
          and(
            eq(unassignedReadings.unitId, unitId),
            eq(unassignedReadings.discoveryId, discoveryId),
          ),
        )
        .returning()
        .prepare(),
    };
  }

  mergeReading(
    { unitId, discoveryId }: EndpointAddress,
    reportedFields: DeviceReading,
    reportedAt: number,
  ): void {
    const reading = { ...this.removeReading({ unitId, discoveryId })?.reading, ...reportedFields };
    this.statements.insertReading.run({ unitId, discoveryId, reading, reportedAt });
  }

  /** Deletes the stored reading and returns it. */
  removeReading({
    unitId,
    discoveryId,
  }: EndpointAddress): { reading: DeviceReading; reportedAt: number } | undefined {
    return this.statements.deleteReading.get({ unitId, discoveryId });
  }
}
