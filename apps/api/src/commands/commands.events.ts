import type { Command } from '@casita/contracts';
import type { ResidentScope } from '../common/route-decorators';

export class CommandChangedEvent {
  constructor(
    readonly scope: ResidentScope,
    readonly command: Command,
  ) {}
}
