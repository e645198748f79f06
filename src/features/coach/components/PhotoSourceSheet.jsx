import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { View } from 'react-native';
import { ListRow, Sheet } from '@/shared/components';
import { layoutStyles } from '@/shared/theme';

export function PhotoSourceSheet({ onChoose, onClose }) {
  return (
    <Sheet title="Add a photo" subtitle="A plate, a menu or a nutrition label" onClose={onClose}>
      <View style={layoutStyles.stack}>
        <ListRow icon={Camera} title="Take a photo" onPress={() => onChoose('camera')} />
        <ListRow icon={Images} title="Choose from library" onPress={() => onChoose('library')} />
      </View>
    </Sheet>
  );
}
