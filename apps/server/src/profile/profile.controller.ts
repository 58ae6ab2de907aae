import {
  profilePatchSchema,
  profileSchema,
  type Profile,
  type ProfilePatch,
} from '@forelook/contract';
import { Body, Controller, Get, Patch } from '@nestjs/common';
import { CurrentUser, type User } from '../auth/access';
import { Answers } from '../http/answers';
import { ProfileService } from './profile.service';

@Controller('me')
export class ProfileController {
  constructor(private readonly profiles: ProfileService) {}

  @Get()
  @Answers(profileSchema)
  read(@CurrentUser() user: User): Promise<Profile> {
    return this.profiles.present(user.id);
  }

  @Patch()
  @Answers(profileSchema)
  async update(
    @CurrentUser() user: User,
    @Body({ schema: profilePatchSchema }) { timezone }: ProfilePatch,
  ): Promise<Profile> {
    await this.profiles.changeTimezone(user.id, timezone);
    return this.profiles.present(user.id);
  }
}
