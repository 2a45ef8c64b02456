import type { LinkingOptions } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ProFeature } from '../domain/pro';

export type Routes = {
  List: undefined;
  NewProperty: undefined;
  Detail: { id: string };
  Edit: { id: string };
  Roi: { id: string };
  Rights: { id: string };
  Checklist: { id: string };
  Compare: { id?: string } | undefined;
  Calendar: undefined;
  Settings: undefined;
  Pro: { feature?: ProFeature } | undefined;
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how the library learns our routes
    interface RootParamList extends Routes {}
  }
}

export const routePaths: LinkingOptions<Routes> = {
  prefixes: [],
  config: {
    initialRouteName: 'List',
    screens: {
      List: '',
      NewProperty: 'new',
      Detail: 'property/:id',
      Edit: 'property/:id/edit',
      Roi: 'property/:id/roi',
      Rights: 'property/:id/rights',
      Checklist: 'property/:id/checklist',
      Compare: 'compare',
      Calendar: 'calendar',
      Settings: 'settings',
      Pro: 'pro',
    },
  },
};
