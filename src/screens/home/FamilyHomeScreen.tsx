import {useRelatives} from '../../features/api/familyApi';
import {useFormat} from '../../features/localisation/useFormat';
import {RowsCard} from '../../shared/ui/Card';
import {DataView} from '../../shared/ui/DataView';
import {ListRow} from '../../shared/ui/ListRow';
import {HomeLayout} from '../../widgets/home/HomeLayout';
import {ResidentAvatar} from '../../widgets/residents/ResidentAvatar';
import {useResidentText} from '../../widgets/residents/useResidentText';

export const FamilyHomeScreen = () => {
  const {joinParts} = useFormat();
  const {formatRoom, formatAge, formatAllergies} = useResidentText();
  const source = useRelatives();

  return (
    <HomeLayout>
      <DataView source={source}>
        {relatives => (
          <RowsCard>
            {relatives.map(relative => (
              <ListRow
                key={relative.id}
                title={relative.fullName}
                titleVariant="name"
                subtitle={joinParts(
                  formatRoom(relative),
                  formatAge(relative),
                  formatAllergies(relative),
                )}
                leading={<ResidentAvatar resident={relative} size={64} />}
              />
            ))}
          </RowsCard>
        )}
      </DataView>
    </HomeLayout>
  );
};
