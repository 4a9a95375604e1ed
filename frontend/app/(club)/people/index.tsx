import { PeopleScreen } from '@/people/PeopleScreen';
import { onlyFor } from '@/shell/onlyFor';

export default onlyFor(['admin'], PeopleScreen);
