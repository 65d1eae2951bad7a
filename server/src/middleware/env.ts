import type { Backend } from '../backend';
import type { User } from '../schemas/user.schema';

export interface AppEnv {
  Variables: { backend: Backend };
}

export interface SignedInEnv {
  Variables: { backend: Backend; user: User; token: string };
}
