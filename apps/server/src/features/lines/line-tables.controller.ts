import { Body, Controller, Delete, Param, Post, Put } from '@nestjs/common';
import { ApiBody } from '@nestjs/swagger';
import {
  type LineSummary,
  lineSummarySchema,
  type RowPath,
  rowPathSchema,
  TABLE_ROW_SCHEMAS,
  type TablePath,
  tablePathSchema,
} from '@railhead/contracts';
import type { TableRow } from '@railhead/domain';

import { AllowRoles } from '../../core/access/access-rule.ts';
import { ResponseSchema } from '../../core/http/route-decorators.ts';
import {
  CurrentWrite,
  type WriteRequest,
} from '../../core/writes/write-request.ts';
import { parseInput } from './line-checks.ts';
import { LineTablesService } from './line-tables.service.ts';

const ROW_BODY = {
  description: 'One row, as `POST /lines` takes it for this table.',
  schema: { type: 'object' },
};

/** Each route answers with the changed line. */
@Controller('lines/:id/tables/:table')
export class LineTablesController {
  constructor(private readonly tables: LineTablesService) {}

  @Post()
  @AllowRoles('admin')
  @ApiBody(ROW_BODY)
  @ResponseSchema(lineSummarySchema)
  addRow(
    @CurrentWrite() request: WriteRequest,
    @Param({ schema: tablePathSchema }) path: TablePath,
    @Body() body: unknown
  ): Promise<LineSummary> {
    const row = parseInput<TableRow>(TABLE_ROW_SCHEMAS[path.table], body);
    return this.tables.addRow(request, path, row);
  }

  @Delete()
  @AllowRoles('admin')
  @ResponseSchema(lineSummarySchema)
  clearTable(
    @CurrentWrite() request: WriteRequest,
    @Param({ schema: tablePathSchema }) path: TablePath
  ): Promise<LineSummary> {
    return this.tables.replaceRows(request, path, []);
  }

  @Put(':rowKey')
  @AllowRoles('admin')
  @ApiBody(ROW_BODY)
  @ResponseSchema(lineSummarySchema)
  updateRow(
    @CurrentWrite() request: WriteRequest,
    @Param({ schema: rowPathSchema }) path: RowPath,
    @Body() body: unknown
  ): Promise<LineSummary> {
    const row = parseInput<TableRow>(TABLE_ROW_SCHEMAS[path.table], body);
    return this.tables.updateRow(request, path, row);
  }

  @Delete(':rowKey')
  @AllowRoles('admin')
  @ResponseSchema(lineSummarySchema)
  deleteRow(
    @CurrentWrite() request: WriteRequest,
    @Param({ schema: rowPathSchema }) path: RowPath
  ): Promise<LineSummary> {
    return this.tables.deleteRow(request, path);
  }
}
