import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Post,
} from '@nestjs/common';
import {
  createPageSchema,
  type CreatePasskey,
  createPasskeySchema,
  type Page,
  type Passkey,
  type PasskeyCreationOptions,
  passkeyCreationOptionsSchema,
  passkeySchema,
} from '@railhead/contracts';

import { AllowSignedIn } from '../../core/access/access-rule.ts';
import { type Actor, CurrentActor } from '../../core/access/actor.ts';
import { IdParam, ResponseSchema } from '../../core/http/route-decorators.ts';
import {
  CurrentWrite,
  type WriteRequest,
} from '../../core/writes/write-request.ts';
import { PasskeysService } from './passkeys.service.ts';

@Controller('me/passkeys')
export class PasskeysController {
  constructor(private readonly passkeys: PasskeysService) {}

  @Get()
  @AllowSignedIn()
  @ResponseSchema(createPageSchema(passkeySchema))
  async listPasskeys(@CurrentActor() actor: Actor): Promise<Page<Passkey>> {
    const items = await this.passkeys.listPasskeys(actor.id);
    return { items, nextCursor: null };
  }

  @Post('options')
  @AllowSignedIn()
  @ResponseSchema(passkeyCreationOptionsSchema)
  createOptions(@CurrentActor() actor: Actor): Promise<PasskeyCreationOptions> {
    return this.passkeys.createOptions(actor.id);
  }

  @Post()
  @AllowSignedIn()
  @ResponseSchema(passkeySchema)
  createPasskey(
    @CurrentWrite() request: WriteRequest,
    @Body({ schema: createPasskeySchema }) input: CreatePasskey
  ): Promise<Passkey> {
    return this.passkeys.createPasskey(request, input);
  }

  @Delete(':id')
  @AllowSignedIn()
  @HttpCode(HttpStatus.NO_CONTENT)
  deletePasskey(
    @CurrentWrite() request: WriteRequest,
    @IdParam() id: string
  ): Promise<void> {
    return this.passkeys.deletePasskey(request, id);
  }
}
