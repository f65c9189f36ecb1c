import { StackActions, useNavigation } from '@react-navigation/native';

/** Opens a job over the present screen, even when that is another job's, so that Back returns to it. */
export function useOpenJob() {
  const navigation = useNavigation();
  return (jobId: string) => navigation.dispatch(StackActions.push('JobDetail', { jobId }));
}
