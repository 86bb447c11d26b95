import { createFakeStore, type FakeStore } from './fakes/fake-store';

export async function openDevStore(): Promise<FakeStore> {
  return createFakeStore();
}
