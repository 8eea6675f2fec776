import type { TestBackend } from '../testing/testBackend';
import type { MemberDevice } from '../testing/testDevice';

/** Alder Works, with one signed-in device for each member. Maya is the admin. */
export interface Company {
  backend: TestBackend;
  maya: MemberDevice;
  dana: MemberDevice;
  priya: MemberDevice;
  tomas: MemberDevice;
  yuki: MemberDevice;
  devices: MemberDevice[];
}
