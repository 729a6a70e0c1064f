import { EmptyState } from '../../components/EmptyState';
import { WholeScreen } from '../../components/WholeScreen';
import { useStrings } from '../../contexts/LanguageContext';

type Props = { status: 'loading' } | { status: 'failed'; message: string; retry: () => void };

/** Stands in for the app until the dataset is open. */
export function StartPage(state: Props) {
  const { app, actions } = useStrings();
  return (
    <WholeScreen>
      {state.status === 'loading' ? (
        <EmptyState icon="busy" title={app.loading} />
      ) : (
        <EmptyState
          icon="warning"
          title={app.datasetFailed}
          hint={state.message}
          actions={[{ label: actions.retry, onPress: state.retry }]}
        />
      )}
    </WholeScreen>
  );
}
