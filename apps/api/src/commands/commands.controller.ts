import {
  type Command,
  type CommandRequest,
  commandRequestSchema,
  commandSchema,
} from '@casita/contracts';
import { Body, Controller, Get, Param, Post } from '@nestjs/common';
import { requireFound } from '../common/api-error';
import { type ActiveSession, CurrentSession, SuccessResponse } from '../common/route-decorators';
import { CommandLog, toCommand } from './command-log';
import { CommandsService } from './commands.service';

@Controller()
export class CommandsController {
  constructor(
    private readonly commands: CommandsService,
    private readonly log: CommandLog,
  ) {}

  @Post('devices/:id/commands')
  @SuccessResponse(202, commandSchema)
  async submitCommand(
    @CurrentSession() session: ActiveSession,
    @Param('id') deviceId: string,
    @Body({ schema: commandRequestSchema }) request: CommandRequest,
  ): Promise<Command> {
    return toCommand(await this.commands.submitCommand(session, deviceId, request));
  }

  @Get('commands/:id')
  @SuccessResponse(200, commandSchema)
  getCommand(@CurrentSession() session: ActiveSession, @Param('id') commandId: string): Command {
    return toCommand(
      requireFound(this.log.findCommand(session.residentId, commandId), 'command', commandId),
    );
  }
}
