import { onlyFor } from '@/navigation/onlyFor';
import { PeopleScreen } from '@/people/PeopleScreen';

export default onlyFor(['admin'], PeopleScreen);
