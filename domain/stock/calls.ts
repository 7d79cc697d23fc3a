import {defineMemberCall} from '../calls/call';
import {buildReportCall} from '../reports/calls';

export const buildRegisterCall = defineMemberCall({...buildReportCall, name: 'buildRegister'});
