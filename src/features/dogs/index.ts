export { AddDogScreen } from './add-dog-screen';
export { ArchivedBanner } from './archived-banner';
export { DogAvatar } from './dog-avatar';
export { describeDog, formatChipNumber, formatDogAge, formatDogSex } from './dog-description';
export { DogGuard } from './dog-guard';
export { DogSelector, SingleDogSelector } from './dog-selector';
export { EditDogScreen } from './edit-dog-screen';
export { MemberAvatar, useMemberTones } from './member-avatar';
export { PhotoSources } from './photo/photo-sources';
