import { Paths } from 'expo-file-system';
import { createTeam } from '../../../dev/testing/createTeam';
import { buildPhotoAction, openSyncedPhone } from '../../../dev/testing/openTestPhone';
import { photoFiles } from '../../adapters/photoFiles';

jest.mock('expo-file-system', () => ({
  Paths: {},
  File: class {
    constructor(...segments) {
      this.uri = segments.join('/');
      this.parentDirectory = { create: jest.fn() };
      this.copy = jest.fn();
    }
  },
}));

it('uploads a queued photo from the new path after the document directory moved', async () => {
  const team = createTeam();
  const action = buildPhotoAction(team.createTurn());
  const phone = Object.assign(await openSyncedPhone(team.server, team.tech), { photoFiles });
  const appendPart = jest.spyOn(FormData.prototype, 'append');
  Paths.document = 'file:///old-container/Documents';
  await phone.restart();
  await phone.engine.submitActions([action]);

  Paths.document = 'file:///new-container/Documents';
  await phone.restart();
  await phone.engine.runSyncCycle();
  await phone.engine.uploadPhotos();

  const uri = `file:///new-container/Documents/photos/${team.tech.id}/${action.args.evidence.id}.jpg`;
  expect(appendPart).toHaveBeenCalledWith('photo', expect.objectContaining({ uri }));
});
