{{define "staffStatus" -}}
{{if not .IsActive}}<span class="badge neutral">{{t "staff.deactivated"}}</span>
{{- else if not .HasPassword}}<span class="badge warning">{{t "staff.pending"}}</span>
{{- else}}<span class="badge success">{{t "staff.active"}}</span>{{end}}
{{- end}}

{{define "staffAccessFields"}}
{{$role := field .Form "role" "staff.role" | option "operator" (t "staff.role.operator") | option "manager" (t "staff.role.manager")}}
{{if .Can "admin"}}
{{template "radios" $role | option "admin" (t "staff.role.admin")}}
{{template "select" field .Form "municipality" "staff.municipality" | options .Sidebar.Municipalities | hint (t "staff.municipalityHint")}}
{{else}}
{{template "radios" $role}}
{{end}}
{{end}}
