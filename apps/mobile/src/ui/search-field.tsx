import Search from 'lucide-react-native/icons/search';
import { TextField, type FieldProps } from './field';

export function SearchField(props: FieldProps) {
  return <TextField hideLabel icon={Search} enterKeyHint="search" maxLength={100} {...props} />;
}
